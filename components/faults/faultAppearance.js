import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Hammer from 'lucide-react-native/icons/hammer';
import PackageX from 'lucide-react-native/icons/package-x';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wrench from 'lucide-react-native/icons/wrench';

export const CATEGORY_ICONS = {
  broken: Wrench,
  missing: PackageX,
  dirty: SprayCan,
  other: Ellipsis,
};

export const STATUS_ICONS = {
  open: Flag,
  inProgress: Hammer,
  resolved: CircleCheck,
  rejected: CircleX,
};

export const STATUS_TONES = {
  open: 'warning',
  inProgress: 'accent',
  resolved: 'success',
  rejected: 'neutral',
};
