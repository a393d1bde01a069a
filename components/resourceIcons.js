import Armchair from 'lucide-react-native/icons/armchair';
import Camera from 'lucide-react-native/icons/camera';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Headphones from 'lucide-react-native/icons/headphones';
import Laptop from 'lucide-react-native/icons/laptop';
import Lock from 'lucide-react-native/icons/lock';
import Monitor from 'lucide-react-native/icons/monitor';
import Package from 'lucide-react-native/icons/package';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Phone from 'lucide-react-native/icons/phone';
import Presentation from 'lucide-react-native/icons/presentation';
import Printer from 'lucide-react-native/icons/printer';
import Projector from 'lucide-react-native/icons/projector';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';

export const TYPE_ICONS = { desk: Armchair, room: DoorOpen, equipment: Printer };

// Maps, because attributes and equipment types can be any text that an admin types.
const ATTRIBUTE_ICONS = new Map([
  ['quiet', Headphones],
  ['standing', PersonStanding],
  ['screen', Monitor],
  ['whiteboard', Presentation],
  ['video', Video],
]);

const EQUIPMENT_ICONS = new Map([
  ['printer', Printer],
  ['screen', Monitor],
  ['projector', Projector],
  ['camera', Camera],
  ['laptop', Laptop],
  ['locker', Lock],
]);

export function getAttributeIcon(attribute) {
  return ATTRIBUTE_ICONS.get(attribute) ?? Tag;
}

export function getEquipmentIcon(equipmentType) {
  return EQUIPMENT_ICONS.get(equipmentType) ?? Package;
}

export function getResourceIcon({ type, capacity, equipmentType }) {
  if (type === 'equipment') return getEquipmentIcon(equipmentType);
  if (type === 'room') return capacity === 1 ? Phone : Users;
  return Armchair;
}
