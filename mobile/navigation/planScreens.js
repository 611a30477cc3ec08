import { ROUTES } from '../constants/routes.js';
import { PlanScreen } from '../screens/plan/PlanScreen.js';

export const PLAN_SCREENS = [{ name: ROUTES.plan, path: 'plan', component: PlanScreen }];
