const DESKS_PER_ZONE = 50;
const DESKS_PER_ROW = 10;
const BLOCK_WIDTH_M = 22;
const BLOCK_HEIGHT_M = 24;
const HOUR_MS = 3_600_000;
const TEAMS = ['Design', 'Finance', 'Sales', 'Legal', 'Support', 'Research', 'Platform'];
const ROOMS = ['Aurora', 'Birch', 'Cedar', 'Dune', 'Elm', 'Fjord', 'Glacier', 'Harbour', 'Iris'];

export function createResource(overrides) {
  return {
    id: 'desk',
    floorId: 'floor',
    zoneId: null,
    type: 'desk',
    name: 'Desk 1',
    x: 0,
    y: 0,
    capacity: 1,
    attributes: [],
    equipmentType: null,
    bookable: true,
    status: 'active',
    ...overrides,
  };
}

export function createRectangle(x, y, width, height) {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** One block has a zone of desks, two meeting rooms and a printer. */
function createBlock(blockIndex, left, top) {
  const deskZone = {
    id: `zone-${blockIndex}`,
    name: `${TEAMS[blockIndex % TEAMS.length]} ${blockIndex + 1}`,
    polygon: createRectangle(left + 1, top + 7.5, 20, 15.5),
  };
  const desks = Array.from({ length: DESKS_PER_ZONE }, (_, index) => {
    const number = blockIndex * DESKS_PER_ZONE + index + 1;
    return createResource({
      id: `desk-${number}`,
      zoneId: deskZone.id,
      name: `Desk ${number}`,
      x: left + 2.9 + (index % DESKS_PER_ROW) * 1.8,
      y: top + 10 + Math.floor(index / DESKS_PER_ROW) * 2.8,
    });
  });
  const roomZones = [0, 1].map((index) => ({
    id: `room-zone-${blockIndex}-${index}`,
    name: `${ROOMS[(2 * blockIndex + index) % ROOMS.length]} ${blockIndex + 1}`,
    polygon: createRectangle(left + 1 + index * 7, top + 1, 7, 5),
  }));
  const rooms = roomZones.map(({ id, name, polygon: [corner] }) =>
    createResource({
      id: `room-in-${id}`,
      zoneId: id,
      type: 'room',
      name,
      capacity: 6,
      x: corner.x + 3.5,
      y: corner.y + 2.5,
    }),
  );
  const printer = createResource({
    id: `printer-${blockIndex}`,
    type: 'equipment',
    equipmentType: 'printer',
    name: `Printer ${blockIndex + 1}`,
    x: left + 18.5,
    y: top + 3.5,
  });
  return { zones: [deskZone, ...roomZones], resources: [...desks, ...rooms, printer] };
}

/** Generates a floor for tests and benchmarks. `deskCount` is a multiple of 50. */
export function generateFloor(deskCount) {
  const blockCount = deskCount / DESKS_PER_ZONE;
  const columnCount = Math.ceil(Math.sqrt(blockCount * 0.6));
  const blocks = Array.from({ length: blockCount }, (_, index) =>
    createBlock(
      index,
      (index % columnCount) * BLOCK_WIDTH_M,
      Math.floor(index / columnCount) * BLOCK_HEIGHT_M,
    ),
  );
  return {
    floor: {
      id: 'floor',
      widthM: columnCount * BLOCK_WIDTH_M,
      heightM: Math.ceil(blockCount / columnCount) * BLOCK_HEIGHT_M,
      mapImageUrl: '/files/plan',
      matchAppColours: true,
    },
    zones: blocks.flatMap((block) => block.zones),
    resources: blocks.flatMap((block) => block.resources),
  };
}

/** Books 60% of `resources` at `now`, a third of the desks by colleagues; 1% have a fault. */
export function generateAvailability(resources, now) {
  const bookedResources = resources.filter((_, index) => (index * 7) % 10 < 6);
  const createInterval = ({ id }, startHour, endHour) => ({
    resourceId: id,
    start: now + startHour * HOUR_MS,
    end: now + endHour * HOUR_MS,
  });
  return {
    busy: bookedResources.flatMap((resource) => [
      createInterval(resource, -1, 3),
      createInterval(resource, 4, 7),
    ]),
    colleagues: bookedResources
      .filter(({ type }, index) => type === 'desk' && index % 3 === 0)
      .map((desk, index) => ({
        ...createInterval(desk, -1, 3),
        membershipId: `member-${index}`,
        displayName: `Mia ${ROOMS[index % ROOMS.length]}`,
      })),
    faults: resources
      .filter((_, index) => index % 100 === 52)
      .map(({ id }) => ({ id: `fault-${id}`, resourceId: id })),
  };
}
