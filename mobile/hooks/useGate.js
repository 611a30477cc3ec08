import { isPlanRefusal } from '@toeboard/core/plans/refusals.js';
import { useMemo } from 'react';
import { isOutOfReach } from '../api/errors.js';
import { countInInspection } from '../database/usage.js';
import { showPaywall } from '../services/paywall.js';
import { useWorkspace } from './useWorkspace.js';

function createGate({ account, allowance, db }) {
  /**
   * Resolves to whether there is room for one more. If not, the paywall shows first, so that
   * someone who upgrades there carries on with what they were doing.
   */
  async function admit(counter, used) {
    const refusal = allowance.refusalOf(counter, used);
    return !refusal || ((await showPaywall(refusal)) && admit(counter, used));
  }

  /** As `admit`, for an observation or a photo in the inspection that holds `recordId`. */
  const admitInto = async (counter, recordId) =>
    !allowance.isFree() ||
    admit(counter, await db.read((sql) => countInInspection(sql, counter, recordId)));

  /** Makes a call that the server may refuse after all, as when a colleague took the last one. */
  async function askServer(call) {
    try {
      return await call();
    } catch (error) {
      if (isOutOfReach(error)) throw allowance.refusalOf() ?? error;
      if (!isPlanRefusal(error)) throw error;
      await account.refresh();
      if (!(await showPaywall(error))) throw error;
      return call();
    }
  }

  return { admit, admitInto, askServer };
}

/** The free plan's checks, made before the work is done. The functions are stable. */
export function useGate() {
  const workspace = useWorkspace();
  return useMemo(() => createGate(workspace), [workspace]);
}
