import { ACCOUNT_JOBS } from './accounts.js';
import { ACTION_JOBS } from './actions.js';
import { INTEGRATION_JOBS } from './integrations.js';
import { MAIL_JOBS } from './mail.js';
import { PLAN_JOBS } from './plans.js';
import { REPORT_JOBS } from './reports.js';
import { SCHEDULE_JOBS } from './schedules.js';

/** @type {import('../services/jobQueue.js').Job[]} */
export const JOBS = [
  ...ACCOUNT_JOBS,
  ...ACTION_JOBS,
  ...INTEGRATION_JOBS,
  ...MAIL_JOBS,
  ...PLAN_JOBS,
  ...REPORT_JOBS,
  ...SCHEDULE_JOBS,
];
