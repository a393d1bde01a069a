import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { AddFloorScreen } from '../screens/admin/AddFloorScreen';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { FloorEditorScreen } from '../screens/admin/FloorEditorScreen';
import { FloorSettingsScreen } from '../screens/admin/FloorSettingsScreen';
import { InviteMembersScreen } from '../screens/admin/InviteMembersScreen';
import { MemberScreen } from '../screens/admin/MemberScreen';
import { MembersScreen } from '../screens/admin/MembersScreen';
import { OrganisationScreen } from '../screens/admin/OrganisationScreen';
import { TimezoneScreen } from '../screens/admin/TimezoneScreen';
import { EquipmentScreen } from '../screens/EquipmentScreen';
import { FaultDetailScreen } from '../screens/FaultDetailScreen';
import { FaultPhotoScreen } from '../screens/FaultPhotoScreen';
import { FaultsScreen } from '../screens/FaultsScreen';
import { FindSpaceScreen } from '../screens/FindSpaceScreen';
import { HomeZoneScreen } from '../screens/HomeZoneScreen';
import { MapScreen } from '../screens/MapScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { MyBookingsScreen } from '../screens/MyBookingsScreen';
import { MyReportsScreen } from '../screens/MyReportsScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { PeopleScreen } from '../screens/PeopleScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ReportFaultScreen } from '../screens/ReportFaultScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ADMIN_ROLES, FACILITY_ROLES } from '../utils/roles';

// On iOS, the swipe that goes back would compete with dragging the plan.
const PLAN_SCREEN_OPTIONS = { gestureEnabled: false };

/** The tabs, in order: `{name, component, path, icon?}`. Without an icon a tab shows initials. */
export const TAB_ROUTES = [
  { name: 'Map', component: MapScreen, path: '', icon: MapIcon },
  { name: 'FindSpace', component: FindSpaceScreen, path: 'find', icon: Search },
  { name: 'People', component: PeopleScreen, path: 'people', icon: Users },
  { name: 'MyBookings', component: MyBookingsScreen, path: 'bookings', icon: CalendarCheck },
  { name: 'More', component: MoreScreen, path: 'more' },
];

/** The screens that open above the tabs: `{name, component, path?, roles?}`. */
export const STACK_ROUTES = [
  { name: 'Equipment', component: EquipmentScreen, path: 'equipment' },
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
  { name: 'Profile', component: ProfileScreen, path: 'profile' },
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'HomeZone', component: HomeZoneScreen, path: 'settings/home-zone' },
  { name: 'ReportFault', component: ReportFaultScreen, path: 'report/:resourceId' },
  { name: 'MyReports', component: MyReportsScreen, path: 'reports' },
  { name: 'Faults', component: FaultsScreen, path: 'faults', roles: FACILITY_ROLES },
  { name: 'FaultDetail', component: FaultDetailScreen, path: 'faults/:faultId' },
  { name: 'FaultPhoto', component: FaultPhotoScreen },
  { name: 'Admin', component: AdminScreen, path: 'admin', roles: ADMIN_ROLES },
  {
    name: 'AdminFloorForm',
    component: AddFloorScreen,
    path: 'admin/add-floor',
    roles: ADMIN_ROLES,
  },
  {
    name: 'AdminFloorEditor',
    component: FloorEditorScreen,
    path: 'admin/floors/:floorId',
    roles: ADMIN_ROLES,
    options: PLAN_SCREEN_OPTIONS,
  },
  {
    name: 'AdminFloorSettings',
    component: FloorSettingsScreen,
    path: 'admin/floors/:floorId/settings',
    roles: ADMIN_ROLES,
    options: PLAN_SCREEN_OPTIONS,
  },
  { name: 'AdminMembers', component: MembersScreen, path: 'admin/members', roles: ADMIN_ROLES },
  {
    name: 'AdminMember',
    component: MemberScreen,
    path: 'admin/members/:membershipId',
    roles: ADMIN_ROLES,
  },
  {
    name: 'AdminInviteMembers',
    component: InviteMembersScreen,
    path: 'admin/invite',
    roles: ADMIN_ROLES,
  },
  {
    name: 'AdminOrganisation',
    component: OrganisationScreen,
    path: 'admin/organisation',
    roles: ADMIN_ROLES,
  },
  { name: 'AdminTimezone', component: TimezoneScreen, roles: ADMIN_ROLES },
];
