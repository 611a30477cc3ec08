import { useSync } from '../../hooks/useSync.js';
import { EmptyState } from '../ui/EmptyState.js';
import { LoadingState } from '../ui/LoadingState.js';

const BY_VIEW = {
  open: { title: 'No open actions', message: 'Every action is in progress or closed.' },
  in_progress: {
    title: 'Nothing in progress',
    message: 'An action moves here when work starts or a fix is reported.',
  },
  closed: { title: 'No closed actions', message: 'Close an action once its fix is verified.' },
  overdue: { title: 'Nothing is overdue', message: 'Every action is closed or still on time.' },
  readyToVerify: {
    title: 'Nothing to verify',
    message: 'A fix that is reported through a link shows here.',
  },
};

export function NoActions({ filters: { view, narrowing, clear }, hasAny }) {
  const { isSyncing, lastSyncedAt } = useSync();
  // A new device does not say that there are none before it has asked.
  if (isSyncing && !lastSyncedAt) return <LoadingState />;

  if (Object.keys(narrowing).length > 0) {
    return (
      <EmptyState
        icon="search"
        title="No actions match"
        message="Try another status, or fewer filters."
        action={{ title: 'Clear filters', variant: 'secondary', onPress: clear }}
      />
    );
  }
  if (!hasAny) {
    return (
      <EmptyState
        icon="construct-outline"
        title="No corrective actions yet"
        message="Add one to any observation, then follow it here until it is fixed."
      />
    );
  }
  return <EmptyState icon="checkmark-done" {...BY_VIEW[view.status ?? Object.keys(view)[0]]} />;
}
