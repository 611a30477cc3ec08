import { ActionsTabBadge } from '../components/actions/ActionsTabBadge.js';
import { ROUTES } from '../constants/routes.js';
import { ActionsScreen } from '../screens/actions/ActionsScreen.js';
import { AdminScreen } from '../screens/admin/AdminScreen.js';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { MoreScreen } from '../screens/more/MoreScreen.js';

/** In the order shown. `icon` names the filled one, which has an `-outline` twin. */
export const TABS = [
  { name: ROUTES.home, path: '', title: 'Home', icon: 'clipboard', component: HomeScreen },
  {
    name: ROUTES.actions,
    path: 'actions',
    title: 'Actions',
    icon: 'construct',
    component: ActionsScreen,
    Badge: ActionsTabBadge,
  },
  {
    name: ROUTES.analytics,
    path: 'analytics',
    title: 'Analytics',
    icon: 'stats-chart',
    component: AnalyticsScreen,
  },
  {
    name: ROUTES.admin,
    path: 'admin',
    title: 'Admin',
    icon: 'people',
    component: AdminScreen,
    adminOnly: true,
  },
  { name: ROUTES.more, path: 'more', title: 'More', icon: 'menu', component: MoreScreen },
];
