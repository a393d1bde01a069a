import { FAULT_GLYPH, getResourceGlyph } from './glyphs';
import {
  appendPath,
  createCircleShape,
  createPolylinePath,
  createRoundedSquareShape,
  createSlashShape,
  placeShape,
} from './svgPath';

export const HIGHLIGHT_GAP = 5;
const HALO_GAP = 14;
const MAX_DOT_RADIUS = 4;
const FAULT_BADGE = { radius: 8, shape: createCircleShape(8), glyph: FAULT_GLYPH };
const FAULT_TRIANGLE = { radius: 5, shape: 'm0-5.5l5.5 9.5h-11z', glyph: null };

/** The fault marker sits on the pin's upper right edge. On a dot it is a small triangle. */
export function getFaultMarker({ x, y, radius }) {
  const marker = radius > MAX_DOT_RADIUS ? FAULT_BADGE : FAULT_TRIANGLE;
  const offset = radius * 0.7 + marker.radius / 2;
  return { ...marker, x: x + offset, y: y - offset };
}

function createBodyPaths(placedPins) {
  const paths = { bodies: {}, details: {} };
  const circleShapes = new Map();
  for (const placedPin of placedPins) {
    const { pin, radius, appearance } = placedPin;
    if (!circleShapes.has(radius)) circleShapes.set(radius, createCircleShape(radius));
    const isSquare = pin.resource.type === 'equipment';
    const shape = isSquare ? createRoundedSquareShape(radius) : circleShapes.get(radius);
    appendPath(paths.bodies, pin.state, placeShape(shape, placedPin));
    if (pin.state === 'outOfService') {
      appendPath(paths.details, pin.state, placeShape(createSlashShape(radius), placedPin));
    }
    if (appearance === 'icon') {
      appendPath(paths.details, pin.state, placeShape(getResourceGlyph(pin.resource), placedPin));
    }
  }
  return paths;
}

function joinPaths(placedPins, createPath) {
  return placedPins.map(createPath).join('');
}

function createRingPath(placedPins, gap) {
  return joinPaths(placedPins, (placedPin) =>
    placeShape(createCircleShape(placedPin.radius + gap), placedPin),
  );
}

/**
 * Merges all pins into a fixed number of paths. `small` holds the plain pins and `large` the
 * markers above them; each has `bodies` and `details` by pin state.
 */
export function createPinPaths(placedPins, selectedResourceId) {
  const smallPins = placedPins.filter(({ isMarker }) => !isMarker);
  const largePins = placedPins.filter(({ isMarker }) => isMarker);
  const selectedPins = placedPins.filter(({ pin }) => pin.resource.id === selectedResourceId);
  const ownPins = placedPins.filter(({ pin }) => pin.isOwn);
  const faultMarkers = placedPins.filter(({ pin }) => pin.hasFault).map(getFaultMarker);
  const faultBadges = faultMarkers.filter(({ glyph }) => glyph);
  const raisedPins = largePins.filter(({ y, groundY }) => y < groundY);
  return {
    small: createBodyPaths(smallPins),
    large: createBodyPaths(largePins),
    stems: joinPaths(raisedPins, ({ x, y, groundY }) =>
      createPolylinePath([
        { x, y },
        { x, y: groundY },
      ]),
    ),
    halos: createRingPath([...new Set([...selectedPins, ...ownPins])], HALO_GAP),
    ownRings: createRingPath(ownPins, HIGHLIGHT_GAP),
    selectionRing: createRingPath(selectedPins, HIGHLIGHT_GAP),
    faults: joinPaths(faultMarkers, (marker) => placeShape(marker.shape, marker)),
    faultGlyphs: joinPaths(faultBadges, (marker) => placeShape(marker.glyph, marker)),
  };
}
