import { ROUTES } from '../constants/routes.js';
import { SIGNED_OUT_SCREENS } from './accountScreens.js';
import { SCREENS } from './screens.js';
import { TABS } from './tabs.js';

const pathsOf = (entries) => Object.fromEntries(entries.map(({ name, path }) => [name, path]));

export const LINKING = {
  prefixes: ['toeboard://'],
  config: {
    // Puts the tabs under a screen that was opened by its address, so that Back leads Home.
    initialRouteName: ROUTES.tabs,
    screens: {
      [ROUTES.tabs]: { screens: pathsOf(TABS) },
      ...pathsOf([...SIGNED_OUT_SCREENS, ...SCREENS]),
    },
  },
};

export const PAGE_TITLES = {
  formatter: (options) => (options?.title ? `${options.title} · Toeboard` : 'Toeboard'),
};
