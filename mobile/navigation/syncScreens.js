import { ROUTES } from '../constants/routes.js';
import { SyncScreen } from '../screens/sync/SyncScreen.js';

export const SYNC_SCREENS = [{ name: ROUTES.sync, path: 'sync', component: SyncScreen }];
