import { useEffect, useRef } from 'react';
import { usePullToSync } from '../../hooks/usePullToSync.js';
import { LoadingState } from '../ui/LoadingState.js';
import { QueryState } from '../ui/QueryState.js';
import { RetryNotice } from '../ui/RetryNotice.js';
import { ActionList } from './ActionList.js';
import { NoActions } from './NoActions.js';

function ListEnd({ list: { data, all, older }, filters }) {
  if (older.isLoading) return <LoadingState label="Looking for older actions…" />;
  if (older.error) {
    return (
      <RetryNotice
        tone="neutral"
        title="Older closed actions could not be loaded"
        error={older.error}
        onRetry={older.loadMore}
      />
    );
  }
  const hasAny = all.length + older.closedCount > 0;
  return data.length === 0 && <NoActions filters={filters} hasAny={hasAny} />;
}

/** The list of the Actions tab. It starts from the top whenever a filter changes. */
export function FilteredActions({ list, filters, ...props }) {
  const listRef = useRef(null);
  const refresh = usePullToSync();
  const filterKey = JSON.stringify([filters.view, filters.narrowing]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <QueryState query={list}>
      {(actions) => (
        <ActionList
          {...props}
          {...refresh}
          ref={listRef}
          actions={actions}
          onEndReached={list.older.loadMore}
          ListFooterComponent={<ListEnd list={list} filters={filters} />}
        />
      )}
    </QueryState>
  );
}
