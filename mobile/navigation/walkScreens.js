import { ROUTES } from '../constants/routes.js';
import { CameraScreen } from '../screens/walk/CameraScreen.js';
import { ChecklistRunScreen } from '../screens/walk/ChecklistRunScreen.js';
import { FinishScreen } from '../screens/walk/FinishScreen.js';
import { ObservationScreen } from '../screens/walk/ObservationScreen.js';
import { PhotoScreen } from '../screens/walk/PhotoScreen.js';
import { SignaturesScreen } from '../screens/walk/SignaturesScreen.js';

const INSPECTION = 'inspections/:inspectionId';
const OBSERVATION = `${INSPECTION}/observations/:observationId`;

// On iOS a stroke drawn to the right would otherwise swipe the screen away.
const DRAWN_ON = { options: { gestureEnabled: false } };

export const WALK_SCREENS = [
  { name: ROUTES.inspection, path: INSPECTION, component: ChecklistRunScreen },
  { name: ROUTES.observation, path: OBSERVATION, component: ObservationScreen },
  { name: ROUTES.camera, path: `${OBSERVATION}/camera`, component: CameraScreen },
  {
    name: ROUTES.photo,
    path: `${OBSERVATION}/photos/:photoId`,
    component: PhotoScreen,
    ...DRAWN_ON,
  },
  { name: ROUTES.finish, path: `${INSPECTION}/finish`, component: FinishScreen },
  {
    name: ROUTES.signatures,
    path: `${INSPECTION}/signatures`,
    component: SignaturesScreen,
    ...DRAWN_ON,
  },
];
