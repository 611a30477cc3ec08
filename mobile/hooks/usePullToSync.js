import { useState } from 'react';
import { useWorkspace } from './useWorkspace.js';

/** The props of a list that syncs when it is pulled down. */
export function usePullToSync() {
  const { sync } = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await sync.now();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
