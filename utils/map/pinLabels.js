import { createBox } from './box';
import { shortenDeskName } from './labelText';
import { getFaultMarker, HIGHLIGHT_GAP } from './pinPaths';

const LABEL_GAP = 2;

function isHighlighted({ pin }, selectedResourceId) {
  return pin.isOwn || pin.resource.id === selectedResourceId;
}

function getOuterRadius(placedPin, selectedResourceId) {
  return placedPin.radius + (isHighlighted(placedPin, selectedResourceId) ? HIGHLIGHT_GAP : 0);
}

/** Returns the boxes that labels must not cover. Dots under a free count may be covered. */
export function getPinObstacles(placedPins, level, selectedResourceId) {
  const boxes = [];
  for (const placedPin of placedPins) {
    if (!level.hasFreeCounts || placedPin.isSelectable) {
      boxes.push(createBox(placedPin, 2 * getOuterRadius(placedPin, selectedResourceId)));
    }
    if (placedPin.pin.hasFault) {
      const marker = getFaultMarker(placedPin);
      boxes.push(createBox(marker, 2 * marker.radius));
    }
  }
  return boxes;
}

function createRequest(placedPin, radius, text, kind) {
  const { pin, x, y, groundY } = placedPin;
  const getPositions = ({ width, height }) => {
    const offsetX = radius + LABEL_GAP + width / 2;
    const offsetY = radius + LABEL_GAP + height / 2;
    const above = { x, y: y - offsetY };
    const below = { x, y: y + offsetY };
    // A number between two rows of desks is unambiguous only when it is always on the same side.
    if (kind === 'desk') return [below];
    const vertical = kind === 'highlight' || y < groundY ? [above, below] : [below, above];
    const shift = Math.max(width / 2 - radius, 0);
    const shifted = [shift, -shift].map((deltaX) => ({ x: x + deltaX, y: vertical[0].y }));
    const beside = [offsetX, -offsetX].map((deltaX) => ({ x: x + deltaX, y }));
    return [...vertical, ...(kind === 'highlight' ? [...shifted, ...beside] : [])];
  };
  const isRequired = kind === 'highlight';
  return { key: pin.resource.id, text, kind, isOwn: pin.isOwn, isRequired, getPositions };
}

/** Returns label requests for `placedPins`, grouped by importance. */
export function createPinLabelRequests({ placedPins, level, selectedResourceId, texts }) {
  const requests = { highlights: [], names: [], desks: [] };
  for (const placedPin of [...placedPins].reverse()) {
    const { resource, colleague, isOwn } = placedPin.pin;
    const radius = getOuterRadius(placedPin, selectedResourceId);
    if (isHighlighted(placedPin, selectedResourceId)) {
      const text = isOwn ? texts.you : colleague?.displayName || resource.name;
      requests.highlights.push(createRequest(placedPin, radius, text, 'highlight'));
    } else if (placedPin.appearance === 'icon') {
      const isNamed = (resource.type === 'room' && resource.capacity > 1) || level.hasDeskLabels;
      if (isNamed) requests.names.push(createRequest(placedPin, radius, resource.name, 'name'));
    } else if (level.hasDeskLabels) {
      requests.desks.push(createRequest(placedPin, radius, shortenDeskName(resource.name), 'desk'));
    }
  }
  return requests;
}
