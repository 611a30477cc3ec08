import { Problem } from '@toeboard/core/problems.js';
import { ErrorState } from './ErrorState.js';
import { LoadingState } from './LoadingState.js';

/**
 * Shows a query's loading, error, offline or empty state, and else calls `children` with its data.
 * Data already on screen stays there when a refetch fails.
 */
export function QueryState({ query, isEmpty, empty, children }) {
  const { data, error, refetch } = query;
  if (data === undefined) {
    return error ? <ErrorState error={error} onRetry={() => refetch()} /> : <LoadingState />;
  }
  if (data === null) return <ErrorState error={new Problem('not_found')} />;
  return isEmpty?.(data) ? empty : children(data);
}
