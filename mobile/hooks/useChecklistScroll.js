import { useNavigation, useRoute } from '@react-navigation/native';
import { maxBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { GENERAL_ROW } from '../utils/checklistRows.js';

// An answer this near the top is in view without scrolling.
const FIRST_SCREENFUL = 2;

function lastAnsweredIndex(rows, responses) {
  const latest = maxBy(responses, ({ updatedAt }) => Date.parse(updatedAt));
  const index = rows.findIndex(({ id }) => id === latest?.itemId);
  return index < FIRST_SCREENFUL ? undefined : index;
}

/**
 * Where the inspector is in the checklist. It opens at the last answer given, and jumps to the
 * row that the screen's `at` parameter names.
 */
export function useChecklistPlace(listRef, view, responses) {
  const { rows, search, filter } = view;
  const navigation = useNavigation();
  const { at } = useRoute().params;
  const [startAt] = useState(() => lastAnsweredIndex(rows, responses));
  const [topIndex, setTopIndex] = useState(startAt ?? 0);
  const indexBeforeNarrowing = useRef(null);

  const scrollTo = useEffectEvent((index) =>
    listRef.current?.scrollToIndex({ index, animated: false }),
  );

  // A search or a filter starts at its first match, and ending it returns to the earlier place.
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

  return { startAt, setTopIndex, section: (rows[topIndex] ?? rows[0])?.section, jumpTo };
}
