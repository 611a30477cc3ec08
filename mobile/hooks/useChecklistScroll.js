import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { GENERAL_ROW } from '../utils/checklistRows.js';

const INITIALLY_VISIBLE_ROW_COUNT = 2;

function findInitialIndex(rows, itemId) {
  const index = rows.findIndex(({ id }) => id === itemId);
  return index < INITIALLY_VISIBLE_ROW_COUNT ? undefined : index;
}

/**
 * The checklist's scroll position. It starts at `initialItemId`, and jumps to the row whose id is
 * in the route's `at` parameter.
 */
export function useChecklistScroll(listRef, view, initialItemId) {
  const { rows, search, filter } = view;
  const navigation = useNavigation();
  const { at } = useRoute().params;
  const [initialIndex] = useState(() => findInitialIndex(rows, initialItemId));
  const [topIndex, setTopIndex] = useState(initialIndex ?? 0);
  const indexBeforeNarrowing = useRef(null);

  const scrollTo = useEffectEvent((index) =>
    listRef.current?.scrollToIndex({ index, animated: false }),
  );

  // A search or a filter starts at its first match, and ending it returns to the previous index.
  const followNarrowing = useEffectEvent(() => {
    if (view.isNarrowed) {
      indexBeforeNarrowing.current ??= topIndex;
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    } else if (indexBeforeNarrowing.current !== null) {
      if (!at) scrollTo(indexBeforeNarrowing.current);
      indexBeforeNarrowing.current = null;
    }
  });
  useEffect(() => followNarrowing(), [search, filter]);

  const followJump = useEffectEvent(() => {
    const index = rows.findIndex(({ id }) => id === at);
    if (index < 0 && view.isNarrowed) return view.showAll();
    if (index >= 0) scrollTo(index);
    navigation.setParams({ at: undefined });
  });
  useEffect(() => {
    if (at) followJump();
  }, [at, rows]);

  function jumpTo(section) {
    const shown = rows.find((row) => row.section === section);
    navigation.setParams({ at: (shown ?? section.items[0] ?? GENERAL_ROW).id });
  }

  return { initialIndex, setTopIndex, section: (rows[topIndex] ?? rows[0])?.section, jumpTo };
}
