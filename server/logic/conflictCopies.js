import { Problem } from '@toeboard/core/problems.js';
import { markDismissed } from '../data/conflictCopies.js';
import { inCompanyWrite } from './companyWrite.js';

/** The copy is kept, but its author's devices stop showing it. */
export const dismissConflictCopy = (services, user, id) =>
  inCompanyWrite(services, user.companyId, async ({ trx, stamp }) => {
    if (!(await markDismissed(trx, user, id, stamp))) throw new Problem('not_found');
  });
