import { ROUTES } from '../constants/routes.js';
import { MoreScreen } from '../screens/more/MoreScreen.js';

/** In the order shown. `icon` names the filled one, which has an `-outline` twin. */
export const TABS = [
  { name: ROUTES.more, path: 'more', title: 'More', icon: 'menu', component: MoreScreen },
];
