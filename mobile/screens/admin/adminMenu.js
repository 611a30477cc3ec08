import { ROUTES } from '../../constants/routes.js';

export const ADMIN_MENU = [
  {
    route: ROUTES.team,
    title: 'Team',
    subtitle: 'People, roles and invitations',
    icon: 'people-outline',
  },
  {
    route: ROUTES.groups,
    title: 'Groups',
    subtitle: 'Teams, divisions and clients',
    icon: 'albums-outline',
  },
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
  {
    route: ROUTES.branding,
    title: 'Branding',
    subtitle: 'Your logo and cover letter',
    icon: 'color-palette-outline',
  },
  {
    route: ROUTES.integrations,
    title: 'Integrations',
    subtitle: 'Send reports to project platforms',
    icon: 'git-network-outline',
  },
  {
    route: ROUTES.company,
    title: 'Company settings',
    subtitle: 'Name and time zone',
    icon: 'business-outline',
  },
];
