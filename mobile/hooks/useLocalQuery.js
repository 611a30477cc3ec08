import { useQuery } from '@tanstack/react-query';
import { useIsScreenVisible } from './useIsScreenVisible.js';
import { useWorkspace } from './useWorkspace.js';

/**
 * A query on the device's database. It is read again when something it watches changes, but only
 * once its screen is shown, so the screens under a walk cost nothing.
 * @param {object} options Any others go to `useQuery`.
 * @param {unknown[]} options.key
 * @param {string[]} options.watch Record types, `upload`, `send`, `conflict`, or a kept value's key.
 * @param {(sql: import('../database/database.js').Sql) => Promise<unknown>} [options.read]
 */
export function useLocalQuery({ key, watch, read, ...options }) {
  const { db } = useWorkspace();
  return useQuery({
    queryKey: key,
    queryFn: () => db.read(read),
    meta: { watch },
    staleTime: Infinity,
    subscribed: useIsScreenVisible(),
    ...options,
  });
}
