import { FaultDetailScreen } from '../screens/FaultDetailScreen';
import { FaultPhotoScreen } from '../screens/FaultPhotoScreen';
import { FaultsScreen } from '../screens/FaultsScreen';
import { MyReportsScreen } from '../screens/MyReportsScreen';
import { ReportFaultScreen } from '../screens/ReportFaultScreen';
import { FACILITY_ROLES } from '../utils/roles';

/** The tabs, in order: `{name, component, path, icon?}`. Without an icon a tab shows initials. */
export const TAB_ROUTES = [];

/** The screens that open above the tabs: `{name, component, path?, roles?}`. */
export const STACK_ROUTES = [
  { name: 'ReportFault', component: ReportFaultScreen, path: 'report/:resourceId' },
  { name: 'MyReports', component: MyReportsScreen, path: 'reports' },
  { name: 'Faults', component: FaultsScreen, path: 'faults', roles: FACILITY_ROLES },
  { name: 'FaultDetail', component: FaultDetailScreen, path: 'faults/:faultId' },
  { name: 'FaultPhoto', component: FaultPhotoScreen },
];
