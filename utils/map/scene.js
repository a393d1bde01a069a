import { expandBox, isPointInBox } from './box';
import { createFreeCountRequests } from './freeCounts';
import { placeLabels } from './labelPlacement';
import { getLevelOfDetail, measureDeskSpacing } from './levelOfDetail';
import { createPinLabelRequests, getPinObstacles } from './pinLabels';
import { layOutPins } from './pinLayout';
import { createPinPaths } from './pinPaths';
import { createProjection } from './projection';
import { createZoneNameRequests } from './zoneLabels';
import { createWallLayers, createZonePaths, findRoomZones, layOutZones } from './zoneLayout';

const LABEL_MARGIN = 2;
const PIN_MARGIN = 32;

/** Precomputes what depends on the floor's layout alone. */
export function analyseLayout(floor, zones, resources) {
  return {
    floor,
    zones,
    deskSpacingM: measureDeskSpacing(resources),
    roomZones: findRoomZones(resources),
  };
}

function getVisibleArea({ width, height, topInset, bottomInset }) {
  return { left: 0, top: topInset, right: width, bottom: height - bottomInset };
}

function createLabels(context, placedPins, placedZones) {
  const { viewport, level, selectedResourceId } = context;
  const area = expandBox(getVisibleArea(viewport), -LABEL_MARGIN);
  const pinArea = expandBox(area, PIN_MARGIN);
  const nearPins = placedPins.filter(
    (placedPin) =>
      (!level.hasFreeCounts || placedPin.isSelectable || placedPin.pin.hasFault) &&
      isPointInBox(placedPin, pinArea),
  );

  const pinRequests = createPinLabelRequests({
    ...context,
    placedPins: nearPins.filter((placedPin) => isPointInBox(placedPin, area)),
  });
  const requests = [
    ...pinRequests.highlights,
    ...(level.hasFreeCounts ? createFreeCountRequests(context, area) : []),
    ...pinRequests.names,
    ...createZoneNameRequests(context, placedZones, area),
    ...pinRequests.desks,
  ];
  const obstacles = [
    ...context.coveredBoxes,
    ...getPinObstacles(nearPins, level, selectedResourceId),
  ];
  return placeLabels(requests, obstacles, area);
}

/**
 * Computes everything that one redraw shows, in screen coordinates.
 *
 * @param {object} options
 * @param {ReturnType<typeof analyseLayout>} options.layout
 * @param {import('./pinState').Pin[]} options.pins
 * @param {import('./projection').Camera} options.camera
 * @param {import('./projection').Viewport} options.viewport
 * @param {{you: string, formatFreeCount: (count: number) => string}} options.texts
 * @param {number} [options.overscan] Points drawn beyond each edge of the viewport.
 * @param {import('../polygon').Box[]} [options.coveredBoxes] Controls that labels must avoid.
 * @param {string | null} [options.selectedResourceId]
 */
export function buildScene({ layout, overscan = 0, coveredBoxes = [], ...options }) {
  const { camera, viewport, selectedResourceId } = options;
  const projection = createProjection(camera, viewport);
  const level = getLevelOfDetail(camera, layout.deskSpacingM);
  const viewportBox = { left: 0, top: 0, right: viewport.width, bottom: viewport.height };
  const drawnArea = expandBox(viewportBox, overscan + PIN_MARGIN);
  const context = { ...layout, ...options, coveredBoxes, projection, level, drawnArea };

  const placedPins = layOutPins(context);
  const placedZones = layOutZones(context);
  return {
    projection,
    level,
    placedPins,
    avatars: placedPins.filter(({ appearance }) => appearance === 'avatar'),
    zonePaths: createZonePaths(placedZones),
    wallLayers: createWallLayers(context, placedZones),
    pinPaths: createPinPaths(placedPins, selectedResourceId),
    labels: createLabels(context, placedPins, placedZones),
  };
}
