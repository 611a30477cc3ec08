import { mailFixLink } from '../logic/fixLinkMail.js';
import { mailReminder, queueReminders } from '../logic/reminders.js';

export const ACTION_JOBS = [
  { name: 'mail-fix-link', concurrency: 2, handle: mailFixLink },
  { name: 'queue-reminders', cron: '* * * * *', retryLimit: 0, handle: queueReminders },
  { name: 'mail-reminder', concurrency: 2, handle: mailReminder },
];
