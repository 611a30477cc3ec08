import { NewInspectionForm } from '../../components/setup/NewInspectionForm.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { LoadingState } from '../../components/ui/LoadingState.js';
import { QueryState } from '../../components/ui/QueryState.js';
import { Screen } from '../../components/ui/Screen.js';
import { ROUTES } from '../../constants/routes.js';
import { useChecklists } from '../../hooks/useChecklists.js';
import { useInspection } from '../../hooks/useInspection.js';
import { useOwnGroups } from '../../hooks/useOwnGroups.js';
import { useSync } from '../../hooks/useSync.js';

const TITLE = 'Inspection setup';

const visitOf = ({ content, checklist }) => ({
  ...content.inspection,
  seriesId: checklist.seriesId,
});

function NoChecklists() {
  const { isSyncing, syncNow } = useSync();
  if (isSyncing) return <LoadingState label="Getting the checklists…" />;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="No checklists on this device yet"
      message="Connect once to download them."
      action={{ title: 'Retry', onPress: () => syncNow() }}
    />
  );
}

function obstacleTo({ groups, checklists, earlier }) {
  if (!checklists.data) return <QueryState query={checklists} />;
  if (earlier.isLoading) return <LoadingState />;
  if (checklists.data.length === 0) return <NoChecklists />;
  if (groups.length > 0) return null;
  return (
    <EmptyState
      icon="people-outline"
      title="You are not in a group yet"
      message="Every inspection belongs to a group. Ask an admin to add you to one."
    />
  );
}

export function NewInspectionScreen({ route, navigation }) {
  const groups = useOwnGroups();
  const checklists = useChecklists();
  const earlier = useInspection(route.params?.from);

  const obstacle = obstacleTo({ groups, checklists, earlier });
  if (obstacle) return <Screen title={TITLE}>{obstacle}</Screen>;
  return (
    <NewInspectionForm
      repeated={earlier.data ? visitOf(earlier.data) : undefined}
      title={TITLE}
      groups={groups}
      checklists={checklists.data}
      onCreated={(inspectionId) => navigation.replace(ROUTES.inspection, { inspectionId })}
    />
  );
}
