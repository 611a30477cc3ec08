import { createStore, useStore } from 'zustand';
import { useDevice } from './useDevice.js';
import { useWorkspace } from './useWorkspace.js';

const NO_ACCOUNT = createStore(() => ({ user: null }));

/** `expired` is `{ email, unsentCount }` after a dead token has signed someone out. */
export function useSession() {
  const { state, ...actions } = useDevice().session;
  const workspace = useWorkspace();
  const user = useStore(workspace?.account.state ?? NO_ACCOUNT, (account) => account.user);
  const expired = useStore(state, (session) => session.expired);
  return { status: workspace ? 'signedIn' : 'signedOut', user, expired, ...actions };
}
