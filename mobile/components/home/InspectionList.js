import { useCallback, useState } from 'react';
import { useInspectionList } from '../../hooks/useInspectionList.js';
import { usePullToSync } from '../../hooks/usePullToSync.js';
import { ErrorState } from '../ui/ErrorState.js';
import { List } from '../ui/List.js';
import { LoadingState } from '../ui/LoadingState.js';
import { RetryNotice } from '../ui/RetryNotice.js';
import { InspectionCard } from './InspectionCard.js';
import { InspectionMenu } from './InspectionMenu.js';
import { NoInspections } from './NoInspections.js';

function ListEnd({ list, ...narrowing }) {
  if (list.error) return <ErrorState error={list.error} onRetry={() => list.refetch()} />;
  if (!list.data) return <LoadingState />;
  if (list.isLoadingMore) return <LoadingState label="Looking for older inspections…" />;
  return (
    <>
      {list.data.length === 0 && <NoInspections {...narrowing} />}
      <RetryNotice
        tone="neutral"
        title="Older inspections could not be loaded"
        error={list.olderError}
        onRetry={list.loadMore}
      />
    </>
  );
}

/** `header` scrolls away with the list. */
export function InspectionList({ filter, search, header }) {
  const list = useInspectionList({ filter, search });
  const [menuFor, setMenuFor] = useState(null);
  const refresh = usePullToSync();

  const renderItem = useCallback(
    ({ item }) => <InspectionCard inspection={item} onMenu={setMenuFor} />,
    [],
  );

  return (
    <>
      <List
        key={filter}
        data={list.data}
        renderItem={renderItem}
        onEndReached={list.loadMore}
        {...refresh}
        ListHeaderComponent={header}
        ListFooterComponent={<ListEnd list={list} filter={filter} search={search} />}
      />
      {menuFor && <InspectionMenu inspection={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  );
}
