import { createStore, useStore } from 'zustand';
import { countWork } from '../sync/status.js';
import { useDevice } from './useDevice.js';
import { useWorkspace } from './useWorkspace.js';

const NO_ACCOUNT = createStore(() => ({ user: null }));

export function useSession() {
  const { state, ...actions } = useDevice().session;
  const workspace = useWorkspace();
  const user = useStore(workspace?.account.state ?? NO_ACCOUNT, (account) => account.user);
  const expiredEmail = useStore(state, (session) => session.expiredEmail);

  /** How many changes the server does not have, to warn of before signing out. */
  async function countUnsent() {
    const { waitingCount, failedCount } = await workspace.db.read(countWork);
    return waitingCount + failedCount;
  }

  const status = workspace ? 'signedIn' : 'signedOut';
  return { status, user, expiredEmail, countUnsent, ...actions };
}
