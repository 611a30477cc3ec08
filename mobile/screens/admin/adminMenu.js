import { ROUTES } from '../../constants/routes.js';

export const ADMIN_MENU = [
  {
    route: ROUTES.checklists,
    title: 'Checklists',
    subtitle: 'Browse the library or upload your own',
    icon: 'list-outline',
  },
  {
    route: ROUTES.schedules,
    title: 'Scheduled reports',
    subtitle: 'Analytics by mail, weekly or monthly',
    icon: 'calendar-outline',
  },
];
