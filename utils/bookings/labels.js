import { formatEquipmentType } from '../resourceLabels';

/** "Room", or for equipment its type: "Printer" */
export function formatKind({ type, equipmentType }, t) {
  return type === 'equipment' && equipmentType
    ? formatEquipmentType(equipmentType, t)
    : t(`resources.type.${type}`);
}

/** "6 people", or null where the capacity says nothing. */
export function formatCapacity({ type, capacity }, t) {
  const hasCapacity = type === 'room' || (type === 'desk' && capacity > 1);
  return hasCapacity ? t('resources.capacity', { count: capacity }) : null;
}

/** "Design, Floor 4", with the building when it is not the one with `currentBuildingId`. */
export function formatLocation(resource, currentBuildingId = resource.buildingId) {
  const { name, zoneName, floorName, buildingId, buildingName } = resource;
  const parts =
    buildingId === currentBuildingId
      ? [zoneName !== name && zoneName, floorName]
      : [floorName, buildingName];
  return parts.filter(Boolean).join(', ');
}

/** "12 m", or null on another floor. */
export function formatDistance(distanceM, t) {
  if (distanceM === null) return null;
  return t('bookings.distance', { metres: Math.max(Math.round(distanceM), 1) });
}
