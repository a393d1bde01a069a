import { createProjection, unprojectPoint } from './projection';

const FULL_TURN = 2 * Math.PI;
const TILTED_BEARING = -Math.PI / 6;
const TILTED_PITCH = (48 / 360) * FULL_TURN;
const FIT_MARGIN = 10;
const FRAME_PADDING = 16;
const MIN_FIT_SIZE = 80;
const MIN_ZOOM = 0.8;
const MAX_SCALE = 100;

export function getOrientation(is3d, quarterTurnCount = 0) {
  if (!is3d) return { bearing: 0, pitch: 0 };
  return { bearing: TILTED_BEARING + (quarterTurnCount * FULL_TURN) / 4, pitch: TILTED_PITCH };
}

/** The centre of the part of `viewport` that its insets leave uncovered. */
export function getVisibleCentre(viewport) {
  'worklet';
  return {
    x: viewport.width / 2,
    y: (viewport.topInset + viewport.height - viewport.bottomInset) / 2,
  };
}

export function getFloorPoint(camera, viewport, screenPoint) {
  'worklet';
  return unprojectPoint(createProjection(camera, viewport), screenPoint);
}

export function clampToFloor(point, floor) {
  'worklet';
  return {
    x: Math.min(Math.max(point.x, 0), floor.widthM),
    y: Math.min(Math.max(point.y, 0), floor.heightM),
  };
}

/** Translates `camera` so that `floorPoint` appears at `screenPoint`. */
function anchorCamera(camera, viewport, floorPoint, screenPoint) {
  'worklet';
  const current = getFloorPoint(camera, viewport, screenPoint);
  return {
    ...camera,
    x: camera.x + floorPoint.x - current.x,
    y: camera.y + floorPoint.y - current.y,
  };
}

export function centreCamera(camera, viewport, floorPoint) {
  'worklet';
  return anchorCamera(camera, viewport, floorPoint, getVisibleCentre(viewport));
}

function getFitScale({ bearing, pitch }, viewport, floor) {
  'worklet';
  const cosine = Math.abs(Math.cos(bearing));
  const sine = Math.abs(Math.sin(bearing));
  const projectedWidth = floor.widthM * cosine + floor.heightM * sine;
  const projectedHeight = (floor.widthM * sine + floor.heightM * cosine) * Math.cos(pitch);
  const visibleHeight = viewport.height - viewport.topInset - viewport.bottomInset;
  return Math.min(
    Math.max(viewport.width - 2 * FIT_MARGIN, MIN_FIT_SIZE) / projectedWidth,
    Math.max(visibleHeight - 2 * FIT_MARGIN, MIN_FIT_SIZE) / projectedHeight,
  );
}

export function fitCamera(orientation, viewport, floor) {
  const camera = { x: 0, y: 0, scale: getFitScale(orientation, viewport, floor), ...orientation };
  return centreCamera(camera, viewport, { x: floor.widthM / 2, y: floor.heightM / 2 });
}

/** Keeps the visible centre on the floor, so that the plan cannot leave the viewport. */
function clampCamera(camera, viewport, floor) {
  'worklet';
  const centre = getFloorPoint(camera, viewport, getVisibleCentre(viewport));
  return centreCamera(camera, viewport, clampToFloor(centre, floor));
}

/** Moves the plan by `offset` points. */
export function panCamera(camera, viewport, floor, offset) {
  'worklet';
  const floorPoint = getFloorPoint(camera, viewport, { x: 0, y: 0 });
  return clampCamera(anchorCamera(camera, viewport, floorPoint, offset), viewport, floor);
}

/** Multiplies the scale by `factor`, within its limits, around the screen point `focalPoint`. */
export function zoomCamera(camera, viewport, floor, factor, focalPoint) {
  'worklet';
  const fitScale = getFitScale(camera, viewport, floor);
  const minScale = Math.min(fitScale * MIN_ZOOM, camera.scale);
  const maxScale = Math.max(MAX_SCALE, fitScale * 2, camera.scale);
  const scale = Math.min(Math.max(camera.scale * factor, minScale), maxScale);
  const floorPoint = getFloorPoint(camera, viewport, focalPoint);
  const zoomed = anchorCamera({ ...camera, scale }, viewport, floorPoint, focalPoint);
  return clampCamera(zoomed, viewport, floor);
}

/** Applies `orientation` around the visible centre. */
export function orientCamera(camera, viewport, floor, orientation) {
  const centre = getFloorPoint(camera, viewport, getVisibleCentre(viewport));
  return centreCamera({ ...camera, ...orientation }, viewport, clampToFloor(centre, floor));
}

/**
 * The bearing takes the shorter direction. The reciprocal of the scale is interpolated, which
 * keeps the focal point of a zoom stationary.
 */
export function interpolateCamera(from, to, progress) {
  'worklet';
  const interpolate = (start, end) => start + (end - start) * progress;
  const turnCount = Math.round((to.bearing - from.bearing) / FULL_TURN);
  return {
    x: interpolate(from.x, to.x),
    y: interpolate(from.y, to.y),
    scale: 1 / interpolate(1 / from.scale, 1 / to.scale),
    bearing: interpolate(from.bearing + turnCount * FULL_TURN, to.bearing),
    pitch: interpolate(from.pitch, to.pitch),
  };
}

export function isSameCamera(first, second) {
  return Object.keys(first).every((key) => Math.abs(first[key] - second[key]) < 1e-6);
}

/** A flat camera that shows `point` and as little as possible beyond the floor's edges. */
export function frameCamera(point, scale, viewport, floor) {
  const clampAxis = (position, viewportSize, floorSize) => {
    const margin = Math.min((viewportSize / 2 - FRAME_PADDING) / scale, floorSize / 2);
    return Math.min(Math.max(position, margin), floorSize - margin);
  };
  return {
    x: clampAxis(point.x, viewport.width, floor.widthM),
    y: clampAxis(point.y, viewport.height, floor.heightM),
    scale,
    ...getOrientation(false),
  };
}
