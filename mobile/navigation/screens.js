import { ROUTES } from '../constants/routes.js';
import { NotFoundScreen } from '../screens/NotFoundScreen.js';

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
  // Any other address.
  { name: ROUTES.notFound, path: '*', component: NotFoundScreen },
];
