import { createBox, isBoxInBox } from './box';
import { createCollisionIndex } from './collisionIndex';
import { measureLabel } from './labelText';

/** Each label is a native view. */
const MAX_LABEL_COUNT = 64;

/**
 * @typedef {object} LabelRequest
 * @property {string} key
 * @property {string} text
 * @property {keyof import('./labelText').LABEL_METRICS} kind
 * @property {(size: {width: number, height: number}) => import('../polygon').Point[]} getPositions
 *   Returns candidate centres, best first.
 * @property {boolean} [isRequired] Covers an obstacle when no position is clear.
 */

/**
 * Places `requests` greedily, in their order. A label lies wholly inside `area` and overlaps
 * neither another label nor a box in `obstacles`; a request with no such position is dropped.
 *
 * @param {LabelRequest[]} requests
 */
export function placeLabels(requests, obstacles, area) {
  const obstacleIndex = createCollisionIndex();
  const labelIndex = createCollisionIndex();
  obstacles.forEach(obstacleIndex.addBox);

  const labels = [];
  for (const { getPositions, isRequired, ...label } of requests) {
    if (labels.length === MAX_LABEL_COUNT) break;

    const size = measureLabel(label.text, label.kind);
    const boxes = getPositions(size)
      .map((centre) => createBox(centre, size.width, size.height))
      .filter((box) => isBoxInBox(box, area) && !labelIndex.hasCollision(box));
    const clearBox = boxes.find((box) => !obstacleIndex.hasCollision(box));
    const box = clearBox ?? (isRequired ? boxes[0] : undefined);
    if (box) {
      labels.push({ ...label, box });
      labelIndex.addBox(box);
    }
  }
  return labels;
}
