import { mailReport } from '../logic/deliveries.js';

export const REPORT_JOBS = [{ name: 'mail-report', concurrency: 4, handle: mailReport }];
