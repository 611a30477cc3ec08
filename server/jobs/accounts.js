import { deleteExpiredSessions } from '../data/sessions.js';
import { mailInvitation } from '../logic/invitations.js';
import { mailCode } from '../logic/signInCodes.js';

export const ACCOUNT_JOBS = [
  { name: 'mail-invitation', handle: mailInvitation },
  // Nobody is still waiting for a code after nine retries, which take about a quarter of an hour.
  { name: 'mail-code', retryLimit: 9, handle: mailCode },
  {
    name: 'forget-sessions',
    cron: '30 3 * * *',
    handle: ({ db, clock }) => deleteExpiredSessions(db, clock.now()),
  },
];
