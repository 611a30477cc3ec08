import { ROUTES } from '../constants/routes.js';
import { ReportScreen } from '../screens/report/ReportScreen.js';

export const REPORT_SCREENS = [
  { name: ROUTES.report, path: 'inspections/:inspectionId/report', component: ReportScreen },
];
