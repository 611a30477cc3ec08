import { useMemo, useState } from 'react';
import { checklistRows } from '../utils/checklistRows.js';
import { matchesSearch } from '../utils/matchesSearch.js';

const UNFILTERED = { name: 'all', itemIds: null };

/**
 * The rows of a checklist, narrowed by a search and a filter. A filter takes its items when it is
 * chosen, so that answering one never slides the next under the thumb.
 */
export function useChecklistView({ sections, hasGeneral }) {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(UNFILTERED);
  const isNarrowed = search.trim() !== '' || filter !== UNFILTERED;

  const rows = useMemo(() => {
    if (!isNarrowed) return checklistRows(sections, { hasGeneral });
    const isShown = ({ id, question, standardCode, section }) =>
      (filter.itemIds?.has(id) ?? true) && matchesSearch(search, question, standardCode, section);
    return checklistRows(sections, { isShown });
  }, [sections, hasGeneral, isNarrowed, filter, search]);

  function chooseFilter({ name, items }) {
    setFilter(name === 'all' ? UNFILTERED : { name, itemIds: new Set(items.map(({ id }) => id)) });
  }

  function showAll() {
    setSearch('');
    setFilter(UNFILTERED);
  }

  return { rows, search, setSearch, filter: filter.name, chooseFilter, isNarrowed, showAll };
}
