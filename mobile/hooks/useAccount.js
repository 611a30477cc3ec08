import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from './useWorkspace.js';

/** `{ user, company, groups, people, support, plan }` as last fetched, and `refresh()`. */
export function useAccount() {
  const { state, refresh } = useWorkspace().account;
  const account = useStore(state);
  return useMemo(() => ({ ...account, refresh }), [account, refresh]);
}
