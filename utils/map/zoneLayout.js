import { getBounds } from '../polygon';
import { doBoxesOverlap, getBoxCorners } from './box';
import { projectPolygon } from './projection';
import { appendPath, createPolygonPath } from './svgPath';
import { createWallPaths, createWalls, sortWallsIntoLayers } from './walls';

const ROOM_WALL_HEIGHT_M = 2.4;
const LOW_WALL_HEIGHT_M = 0.6;
/** In points. */
const SLAB_THICKNESS = 14;
const MIN_VISIBLE_WALL_HEIGHT = 1.8;

/** Returns the IDs of the zones that hold one room and no desk, mapped to that room's ID. */
export function findRoomZones(resources) {
  const roomIds = new Map();
  const sharedZoneIds = new Set();
  for (const { id, type, zoneId } of resources) {
    if (type === 'desk' || (type === 'room' && roomIds.has(zoneId))) sharedZoneIds.add(zoneId);
    if (type === 'room' && zoneId) roomIds.set(zoneId, id);
  }
  return new Map([...roomIds].filter(([zoneId]) => !sharedZoneIds.has(zoneId)));
}

/** Projects the zones that reach into `drawnArea`. A room's zone takes the tone of its state. */
export function layOutZones({ zones, roomZones, pins, projection, drawnArea }) {
  const roomPins = pins.filter((pin) => pin.resource.type === 'room');
  const roomStates = new Map(roomPins.map((pin) => [pin.resource.id, pin.state]));
  return zones
    .map((zone) => {
      const outline = projectPolygon(projection, zone.polygon);
      const state = roomStates.get(roomZones.get(zone.id));
      const tone = state && state !== 'neutral' ? state : 'open';
      return { zone, outline, bounds: getBounds(outline), tone, isRoom: roomZones.has(zone.id) };
    })
    .filter(({ bounds }) => doBoxesOverlap(bounds, drawnArea));
}

/** Returns the path data of the zones' floors, by tone. */
export function createZonePaths(placedZones) {
  const paths = {};
  for (const { outline, tone } of placedZones) appendPath(paths, tone, createPolygonPath(outline));
  return paths;
}

function createSlabLayer({ floor, projection, camera }) {
  const thickness = SLAB_THICKNESS * Math.sin(camera.pitch);
  const corners = getBoxCorners({ left: 0, top: 0, right: floor.widthM, bottom: floor.heightM });
  const outline = projectPolygon(projection, corners);
  const underside = outline.map(({ x, y }) => ({ x, y: y + thickness }));
  const sides = createWalls(underside, thickness, 'slab').filter((wall) => wall.isFacingViewer);
  return { ...createWallPaths(sides), edges: { slab: createPolygonPath(outline) } };
}

/** Returns wall paths in drawing order: the slab, then the zones' walls. 2D has neither. */
export function createWallLayers(context, placedZones) {
  if (context.camera.pitch === 0) return [];
  const walls = placedZones.flatMap(({ outline, tone, isRoom }) => {
    const height = (isRoom ? ROOM_WALL_HEIGHT_M : LOW_WALL_HEIGHT_M) * context.projection.rise;
    return height < MIN_VISIBLE_WALL_HEIGHT ? [] : createWalls(outline, height, tone);
  });
  return [createSlabLayer(context), ...sortWallsIntoLayers(walls).map(createWallPaths)];
}
