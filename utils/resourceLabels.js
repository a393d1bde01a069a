export const RESOURCE_TYPES = ['desk', 'room', 'equipment'];
export const KNOWN_ATTRIBUTES = ['quiet', 'standing', 'screen', 'whiteboard', 'video'];
export const KNOWN_EQUIPMENT_TYPES = [
  'printer',
  'screen',
  'projector',
  'camera',
  'laptop',
  'locker',
];

/** Translates a known attribute; any other is shown as the admin typed it. */
export function formatAttribute(attribute, t) {
  return KNOWN_ATTRIBUTES.includes(attribute) ? t(`resources.attribute.${attribute}`) : attribute;
}

export function formatEquipmentType(equipmentType, t) {
  return KNOWN_EQUIPMENT_TYPES.includes(equipmentType)
    ? t(`resources.equipmentType.${equipmentType}`)
    : equipmentType;
}

/** Joins the non-empty `parts` of a subtitle: "Room · 6 people · Floor 4". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
