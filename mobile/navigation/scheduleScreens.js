import { ROUTES } from '../constants/routes.js';
import { NewScheduleScreen } from '../screens/schedules/NewScheduleScreen.js';
import { ScheduleScreen } from '../screens/schedules/ScheduleScreen.js';
import { SchedulesScreen } from '../screens/schedules/SchedulesScreen.js';

export const SCHEDULE_SCREENS = [
  { name: ROUTES.schedules, path: 'admin/schedules', component: SchedulesScreen },
  { name: ROUTES.newSchedule, path: 'admin/schedules/new', component: NewScheduleScreen },
  { name: ROUTES.schedule, path: 'admin/schedules/:scheduleId', component: ScheduleScreen },
].map((screen) => ({ ...screen, adminOnly: true }));
