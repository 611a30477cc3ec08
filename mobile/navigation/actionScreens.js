import { ROUTES } from '../constants/routes.js';
import { ActionCameraScreen } from '../screens/actions/ActionCameraScreen.js';
import { ActionPhotoScreen } from '../screens/actions/ActionPhotoScreen.js';
import { ActionScreen } from '../screens/actions/ActionScreen.js';
import { EarlierActionsScreen } from '../screens/actions/EarlierActionsScreen.js';
import { FollowUpScreen } from '../screens/actions/FollowUpScreen.js';

const ACTION = 'actions/:actionId';
const INSPECTION = 'inspections/:inspectionId';

export const ACTION_SCREENS = [
  { name: ROUTES.action, path: ACTION, component: ActionScreen },
  { name: ROUTES.actionCamera, path: `${ACTION}/camera`, component: ActionCameraScreen },
  { name: ROUTES.actionPhoto, path: `${ACTION}/photos/:sha256`, component: ActionPhotoScreen },
  { name: ROUTES.followUp, path: `${INSPECTION}/follow-up`, component: FollowUpScreen },
  {
    name: ROUTES.earlierActions,
    path: `${INSPECTION}/earlier-actions`,
    component: EarlierActionsScreen,
  },
];
