import { ROUTES } from '../constants/routes.js';
import { InspectionDetailsScreen } from '../screens/setup/InspectionDetailsScreen.js';
import { NewInspectionScreen } from '../screens/setup/NewInspectionScreen.js';

export const SETUP_SCREENS = [
  { name: ROUTES.newInspection, path: 'inspections/new', component: NewInspectionScreen },
  {
    name: ROUTES.inspectionDetails,
    path: 'inspections/:inspectionId/details',
    component: InspectionDetailsScreen,
  },
];
