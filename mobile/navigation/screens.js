import { ROUTES } from '../constants/routes.js';
import { NotFoundScreen } from '../screens/NotFoundScreen.js';
import { ACCOUNT_SCREENS } from './accountScreens.js';
import { ACTION_SCREENS } from './actionScreens.js';
import { ADMIN_SCREENS } from './adminScreens.js';
import { CHECKLIST_SCREENS } from './checklistScreens.js';
import { PLAN_SCREENS } from './planScreens.js';
import { REPORT_SCREENS } from './reportScreens.js';
import { SCHEDULE_SCREENS } from './scheduleScreens.js';
import { SETUP_SCREENS } from './setupScreens.js';
import { SYNC_SCREENS } from './syncScreens.js';
import { WALK_SCREENS } from './walkScreens.js';

/**
 * @typedef {object} ScreenEntry
 * @property {string} name One of ROUTES.
 * @property {string} path Its address in a browser, and in a `toeboard://` link.
 * @property {React.ComponentType} component
 * @property {boolean} [adminOnly]
 * @property {object} [options] For the native stack.
 */

/** @type {ScreenEntry[]} What opens over the tabs. */
export const SCREENS = [
  ...SETUP_SCREENS,
  ...WALK_SCREENS,
  ...REPORT_SCREENS,
  ...ACTION_SCREENS,
  ...ACCOUNT_SCREENS,
  ...PLAN_SCREENS,
  ...SYNC_SCREENS,
  ...SCHEDULE_SCREENS,
  ...ADMIN_SCREENS,
  ...CHECKLIST_SCREENS,
  // Any other address.
  { name: ROUTES.notFound, path: '*', component: NotFoundScreen },
];
