/**
 * Returns the target nearest to `point`, or null when none is within `minRadius` or its own
 * `radius`. A target whose shape contains `point` wins over a nearer one that lies beneath it;
 * `targets` are in drawing order.
 */
export function findNearestTarget(targets, point, minRadius) {
  'worklet';
  let nearest = null;
  let nearestSquaredDistance = minRadius * minRadius;
  for (let index = targets.length - 1; index >= 0; index -= 1) {
    const target = targets[index];
    const squaredDistance = (target.x - point.x) ** 2 + (target.y - point.y) ** 2;
    if (squaredDistance <= target.radius * target.radius) return target;
    if (squaredDistance < nearestSquaredDistance) {
      nearest = target;
      nearestSquaredDistance = squaredDistance;
    }
  }
  return nearest;
}
