import { mailScheduledReport } from '../logic/scheduledMail.js';
import { runDueSchedules } from '../logic/schedules.js';

export const SCHEDULE_JOBS = [
  { name: 'run-schedules', cron: '* * * * *', retryLimit: 0, handle: runDueSchedules },
  { name: 'mail-scheduled-report', handle: mailScheduledReport },
];
