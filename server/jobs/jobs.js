import { ACCOUNT_JOBS } from './accounts.js';
import { MAIL_JOBS } from './mail.js';
import { REPORT_JOBS } from './reports.js';

/** @type {import('../services/jobQueue.js').Job[]} */
export const JOBS = [...ACCOUNT_JOBS, ...MAIL_JOBS, ...REPORT_JOBS];
