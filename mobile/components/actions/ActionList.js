import { useNavigation } from '@react-navigation/native';
import { DUE_BUCKETS, dueBucketOf } from '@toeboard/core/actions/dueDates.js';
import { isClosed } from '@toeboard/core/actions/status.js';
import { useCallback, useMemo } from 'react';
import { ROUTES } from '../../constants/routes.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useIsNarrow } from '../../styles/layout.js';
import { List } from '../ui/List.js';
import { SectionTitle } from '../ui/SectionTitle.js';
import { ActionCard } from './ActionCard.js';

const PHOTO_SIZE = { narrow: 48, regular: 72 };

const kindOf = (row) => (row.bucket ? 'heading' : 'action');

function withHeadings(actions, today) {
  const rows = [];
  let current;
  for (const action of actions) {
    const id = dueBucketOf(action, today);
    if (id !== current) rows.push({ id, bucket: DUE_BUCKETS[id] });
    current = id;
    rows.push(action);
  }
  return rows;
}

/**
 * Action rows, already in order of urgency, under their headings. Other props go to the list.
 * @param {object} props
 * @param {(action: object) => void} [props.onOpen] By default the action's own screen opens.
 * @param {object} [props.selection] From `useActionSelection`.
 */
export function ActionList({ actions, shownId, onOpen, selection, ...list }) {
  const navigation = useNavigation();
  const { people } = useAccount();
  const calendar = useCalendar();
  const photoSize = useIsNarrow() ? PHOTO_SIZE.narrow : PHOTO_SIZE.regular;
  const rows = useMemo(() => withHeadings(actions, calendar.today), [actions, calendar]);
  const { ids: ticked, toggle } = selection ?? {};

  const openScreen = useCallback(
    ({ id }) => navigation.navigate(ROUTES.action, { actionId: id }),
    [navigation],
  );
  const open = onOpen ?? openScreen;

  const renderItem = useCallback(
    ({ item }) => {
      if (item.bucket) {
        return <SectionTitle color={item.bucket.tone}>{item.bucket.label}</SectionTitle>;
      }
      const canTick = !isClosed(item);
      const behavior =
        ticked && canTick
          ? { isTicked: ticked.has(item.id), onPress: toggle }
          : {
              isShown: item.id === shownId,
              onPress: open,
              onLongPress: canTick ? toggle : undefined,
            };
      return (
        <ActionCard
          action={item}
          people={people}
          calendar={calendar}
          photoSize={photoSize}
          {...behavior}
        />
      );
    },
    [people, calendar, photoSize, ticked, toggle, shownId, open],
  );

  return <List {...list} data={rows} getItemType={kindOf} renderItem={renderItem} />;
}
