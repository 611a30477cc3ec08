import { lazy } from 'react';
import { ROUTES } from '../constants/routes.js';
import { BrandingScreen } from '../screens/admin/BrandingScreen.js';
import { GroupsScreen } from '../screens/admin/GroupsScreen.js';
import { IntegrationsScreen } from '../screens/admin/IntegrationsScreen.js';
import { NewIntegrationScreen } from '../screens/admin/NewIntegrationScreen.js';
import { TeamScreen } from '../screens/admin/TeamScreen.js';

// Its list of time zones is large, and seldom needed.
const CompanyScreen = lazy(async () => ({
  default: (await import('../screens/admin/CompanyScreen.js')).CompanyScreen,
}));

export const ADMIN_SCREENS = [
  { name: ROUTES.team, path: 'admin/team', component: TeamScreen },
  { name: ROUTES.groups, path: 'admin/groups', component: GroupsScreen },
  { name: ROUTES.company, path: 'admin/company', component: CompanyScreen },
  { name: ROUTES.branding, path: 'admin/branding', component: BrandingScreen },
  { name: ROUTES.integrations, path: 'admin/integrations', component: IntegrationsScreen },
  { name: ROUTES.newIntegration, path: 'admin/integrations/new', component: NewIntegrationScreen },
].map((screen) => ({ ...screen, adminOnly: true }));
