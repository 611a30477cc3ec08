import { ROUTES } from '../constants/routes.js';
import { ChecklistScreen } from '../screens/checklists/ChecklistScreen.js';
import { ChecklistUploadScreen } from '../screens/checklists/ChecklistUploadScreen.js';
import { ChecklistsScreen } from '../screens/checklists/ChecklistsScreen.js';

export const CHECKLIST_SCREENS = [
  { name: ROUTES.checklists, path: 'admin/checklists', component: ChecklistsScreen },
  {
    name: ROUTES.checklistUpload,
    path: 'admin/checklists/upload',
    component: ChecklistUploadScreen,
  },
  { name: ROUTES.checklist, path: 'admin/checklists/:checklistId', component: ChecklistScreen },
].map((screen) => ({ ...screen, adminOnly: true }));
