import { KNOWN_EQUIPMENT_TYPES, formatEquipmentType } from '../resourceLabels';
import { createNameSequence, findPredecessor } from './resourceNames';
import { MAX_ATTRIBUTE_COUNT, validateCapacity, validateName } from './validation';

const DEFAULT_ROOM_CAPACITY = 6;

/** Returns the fields of the next resource of `type`: "Desk 4.01", then "Desk 4.02". */
export function suggestResource({ type, level, resources, lastResourceId }, t) {
  const predecessor = findPredecessor(resources, type, lastResourceId);
  const firstName = predecessor?.name ?? `${t(`resources.type.${type}`)} ${level}.01`;
  return {
    type,
    name: createNameSequence(firstName, 1, resources)[0],
    capacity: type === 'room' ? DEFAULT_ROOM_CAPACITY : 1,
    attributes: [],
    equipmentType: predecessor?.equipmentType ?? null,
    bookable: true,
  };
}

/** Keeps a generic name in step with the kind: "Equipment 4.01" becomes "Printer 4.01". */
export function renameEquipment({ name, equipmentType }, newEquipmentType, t) {
  const getPrefix = (type) =>
    KNOWN_EQUIPMENT_TYPES.includes(type)
      ? formatEquipmentType(type, t)
      : t('resources.type.equipment');
  const [prefix, number] = name.split(/ (?=[\d.-]+$)/);
  const isGeneric = number && prefix === getPrefix(equipmentType);
  return isGeneric ? `${getPrefix(newEquipmentType)} ${number}` : name;
}

export function createFormValues({ type, name, capacity, attributes, equipmentType, bookable }) {
  return {
    type,
    name,
    capacityText: String(capacity),
    attributes,
    attributeText: null,
    equipmentType,
    bookable,
  };
}

/** Appends `text` to `attributes` unless it is null, blank or already there in any case. */
export function addAttribute(attributes, text) {
  const attribute = text?.trim() ?? '';
  const isKnown = attributes.some((other) => other.toLowerCase() === attribute.toLowerCase());
  return !attribute || isKnown ? attributes : [...attributes, attribute];
}

/** Returns the resource fields for valid `values`. A typed attribute counts without being added. */
export function parseFormValues(values) {
  const { type, name, capacityText, attributes, attributeText, equipmentType, bookable } = values;
  return {
    type,
    name: name.trim(),
    capacity: type === 'equipment' ? 1 : Number(capacityText),
    attributes: addAttribute(attributes, attributeText),
    equipmentType: (type === 'equipment' && equipmentType?.trim()) || null,
    bookable,
  };
}

function validateAttributes(attributes, t) {
  if (attributes.length > MAX_ATTRIBUTE_COUNT) {
    return t('admin.validation.tooManyAttributes', { max: MAX_ATTRIBUTE_COUNT });
  }
  return attributes.map((attribute) => validateName(attribute, t)).find(Boolean);
}

export function validateFormValues(values, t) {
  const { attributes, equipmentType } = parseFormValues(values);
  return {
    name: validateName(values.name, t),
    capacityText: values.type !== 'equipment' && validateCapacity(values.capacityText, t),
    attributes: validateAttributes(attributes, t),
    equipmentType: equipmentType && validateName(equipmentType, t),
  };
}
