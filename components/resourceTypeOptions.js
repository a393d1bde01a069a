import { RESOURCE_TYPES } from '../utils/resourceLabels';
import { TYPE_ICONS } from './resourceIcons';

/** Returns the resource types as options of a `SegmentedControl` or of `OptionTiles`. */
export function createTypeOptions(t) {
  return RESOURCE_TYPES.map((type) => ({
    value: type,
    label: t(`resources.type.${type}`),
    icon: TYPE_ICONS[type],
  }));
}
