import { RetryNotice } from '../ui/RetryNotice.js';

/** Shown when the latest fetch of a query's figures failed. */
export function StaleNotice({ query: { data, error, refetch } }) {
  const title = data ? 'These figures are not up to date' : 'The figures could not be loaded';
  return <RetryNotice title={title} error={error} onRetry={refetch} />;
}
