import { memoize } from 'es-toolkit';

/**
 * Memoized per array, because a checklist version's items never change.
 * @type {(items: object[]) => Map<string, object>}
 */
export const getItemsById = memoize((items) => new Map(items.map((item) => [item.id, item])), {
  cache: new WeakMap(),
});
