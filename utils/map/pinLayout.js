import { createBox, isPointInBox } from './box';
import { createCollisionIndex } from './collisionIndex';
import { projectPoint } from './projection';

const MARKER_RADII = { room: 13, equipment: 12, avatar: 11.5, desk: 7 };
const MAX_AVATAR_COUNT = 30;
/** With more rooms and equipment than this, their icons would hide an overview's free counts. */
const MAX_OVERVIEW_ICON_COUNT = 16;
const TYPE_PRIORITIES = { room: 2, equipment: 3, desk: 4 };
const STEM_HEIGHT = 26;
/** Round markers do not touch at the corners of their boxes, so they collide by a smaller box. */
const COLLISION_FACTOR = 1.7;

/**
 * A pin in screen coordinates.
 *
 * @typedef {object} PlacedPin
 * @property {import('./pinState').Pin} pin
 * @property {'plain' | 'icon' | 'avatar'} appearance
 * @property {number} x
 * @property {number} y
 * @property {number} groundY Where its stem meets the floor; equal to `y` without a stem.
 * @property {number} radius
 * @property {boolean} isMarker It is drawn above the plain pins.
 * @property {boolean} isSelectable False when it is too small to tap, so that a tap zooms in.
 */

function createPlainPin(pin, { x, y }, level) {
  const radius = level.pinRadius + (pin.resource.type === 'desk' ? 0 : 1);
  const { isSelectable } = level;
  return { pin, appearance: 'plain', x, y, groundY: y, radius, isSelectable, isMarker: false };
}

function getMarkerAppearance({ resource, colleague }) {
  if (resource.type !== 'desk') return 'icon';
  return colleague ? 'avatar' : 'plain';
}

function createMarker({ pin, x, y: groundY }, pitch, level) {
  const appearance = getMarkerAppearance(pin);
  const y = appearance === 'icon' ? groundY - STEM_HEIGHT * Math.sin(pitch) : groundY;
  const minRadius = MARKER_RADII[appearance === 'avatar' ? 'avatar' : pin.resource.type];
  const radius = Math.max(minRadius, level.pinRadius);
  return { pin, appearance, x, y, groundY, radius, isSelectable: true, isMarker: true };
}

function getPriority({ resource, isOwn }, selectedResourceId) {
  if (resource.id === selectedResourceId) return 0;
  if (isOwn) return 1;
  return TYPE_PRIORITIES[resource.type];
}

/**
 * Projects the pins inside `drawnArea`, in drawing order. Rooms, equipment and colleagues become
 * markers where there is space and plain pins elsewhere. The selected pin and the member's own
 * pins are always markers.
 *
 * @returns {PlacedPin[]}
 */
export function layOutPins({ pins, projection, camera, level, drawnArea, selectedResourceId }) {
  const hasAvatars =
    !level.hasFreeCounts || pins.every((pin) => pin.resource.type !== 'desk' || pin.colleague);
  const iconCount = pins.filter((pin) => pin.resource.type !== 'desk').length;
  const hasIcons = !level.hasFreeCounts || iconCount <= MAX_OVERVIEW_ICON_COUNT;
  const isRequired = (pin) => pin.isOwn || pin.resource.id === selectedResourceId;
  const isEligible = (pin) =>
    pin.resource.type === 'desk' ? hasAvatars && pin.colleague !== null : hasIcons;

  const plainPins = [];
  const candidates = [];
  for (const pin of pins) {
    const point = projectPoint(projection, pin.resource);
    if (isPointInBox(point, drawnArea)) {
      const group = isRequired(pin) || isEligible(pin) ? candidates : plainPins;
      group.push(createPlainPin(pin, point, level));
    }
  }

  const getCentreDistance = ({ pin: { resource } }) =>
    (resource.x - camera.x) ** 2 + (resource.y - camera.y) ** 2;
  candidates.sort(
    (first, second) =>
      getPriority(first.pin, selectedResourceId) - getPriority(second.pin, selectedResourceId) ||
      getCentreDistance(first) - getCentreDistance(second),
  );

  const markers = [];
  const collisions = createCollisionIndex();
  let avatarCount = 0;
  for (const candidate of candidates) {
    const marker = createMarker(candidate, camera.pitch, level);
    const box = createBox(marker, marker.radius * COLLISION_FACTOR);
    const isAvatar = marker.appearance === 'avatar';
    const isOverLimit = isAvatar && avatarCount >= MAX_AVATAR_COUNT;
    if (isRequired(marker.pin) || !(isOverLimit || collisions.hasCollision(box))) {
      markers.push(marker);
      collisions.addBox(box);
      if (isAvatar) avatarCount += 1;
    } else {
      plainPins.push(candidate);
    }
  }
  return plainPins.concat(markers.reverse());
}
