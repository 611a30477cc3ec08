import { ROUTES } from '../../constants/routes.js';

export const MORE_MENU = [
  {
    route: ROUTES.plan,
    title: 'Plan',
    subtitle: 'Usage, trial and upgrade',
    icon: 'speedometer-outline',
  },
  {
    route: ROUTES.sync,
    title: 'Sync',
    subtitle: 'Backup, waiting work and conflicts',
    icon: 'cloud-done-outline',
  },
  {
    route: ROUTES.support,
    title: 'Support',
    subtitle: 'Call or email us',
    icon: 'help-buoy-outline',
  },
];
