import { Notice } from '../ui/Notice.js';

/** Says so when the last try to fetch a query's figures failed. */
export function StaleNotice({ query: { error, refetch } }) {
  if (!error) return null;
  return (
    <Notice
      title="These figures are not up to date"
      message={error.message}
      action={{ title: 'Retry', onPress: () => refetch() }}
    />
  );
}
