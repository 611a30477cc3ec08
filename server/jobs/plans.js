import { warnOfEndingTrials } from '../logic/plans.js';

export const PLAN_JOBS = [
  { name: 'warn-of-ending-trials', cron: '10 * * * *', handle: warnOfEndingTrials },
];
