import { ROUTES } from '../../constants/routes.js';

export const MORE_MENU = [
  {
    route: ROUTES.support,
    title: 'Support',
    subtitle: 'Call or email us',
    icon: 'help-buoy-outline',
  },
];
