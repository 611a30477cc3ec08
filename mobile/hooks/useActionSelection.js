import { isClosed } from '@toeboard/core/actions/status.js';
import { useCallback, useState } from 'react';

/** The actions ticked for one change to all. Only those among `rows` count. */
export function useActionSelection(rows = []) {
  const [ids, setIds] = useState(null);

  const toggle = useCallback(
    ({ id }) =>
      setIds((ticked) => {
        const next = new Set(ticked);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );

  return {
    /** Null unless the user is selecting. */
    ids,
    actions: ids ? rows.filter((row) => ids.has(row.id) && !isClosed(row)) : [],
    toggle,
    start: () => setIds(new Set()),
    selectAll: () => setIds(new Set(rows.map(({ id }) => id))),
    end: () => setIds(null),
  };
}
