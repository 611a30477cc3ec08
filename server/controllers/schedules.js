import { scheduleSchema } from '@toeboard/core/analytics/schedules.js';
import {
  changeSchedule,
  createSchedule,
  readSchedules,
  removeSchedule,
  sendScheduleNow,
} from '../logic/schedules.js';
import { idParams } from './params.js';

export const SCHEDULE_ROUTES = [
  {
    method: 'get',
    path: '/schedules',
    summary: 'List the scheduled reports',
    access: 'admin',
    handle: async ({ services, user }) => ({ schedules: await readSchedules(services, user) }),
  },
  {
    method: 'post',
    path: '/schedules',
    summary: 'Schedule a weekly or monthly analytics report',
    access: 'admin',
    body: scheduleSchema,
    handle: ({ services, user, body }) => createSchedule(services, user, body),
  },
  {
    method: 'put',
    path: '/schedules/:id',
    summary: 'Change a scheduled report',
    access: 'admin',
    params: idParams,
    body: scheduleSchema,
    handle: ({ services, user, params, body }) => changeSchedule(services, user, params.id, body),
  },
  {
    method: 'delete',
    path: '/schedules/:id',
    summary: 'Delete a scheduled report',
    access: 'admin',
    params: idParams,
    handle: ({ services, user, params }) => removeSchedule(services, user, params.id),
  },
  {
    method: 'post',
    path: '/schedules/:id/send',
    summary: 'Mail the last whole week or month now, leaving the next run as it is',
    access: 'admin',
    params: idParams,
    handle: ({ services, user, params }) => sendScheduleNow(services, user, params.id),
  },
];
