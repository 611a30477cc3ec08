import { ActionList } from '../../components/actions/ActionList.js';
import { WithInspection } from '../../components/run/WithInspection.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { QueryState } from '../../components/ui/QueryState.js';
import { Screen } from '../../components/ui/Screen.js';
import { ROUTES } from '../../constants/routes.js';
import { useEarlierActions } from '../../hooks/useActions.js';
import { useBackTo } from '../../hooks/useBackTo.js';

function EarlierActions({ inspection }) {
  const leave = useBackTo(ROUTES.inspection, { inspectionId: inspection.id });
  return (
    <Screen
      scroll={false}
      title="Open from earlier visits"
      subtitle={inspection.siteName}
      onBack={leave}
      footer={<Button grow title="Back to the checklist" onPress={leave} />}
    >
      <QueryState
        query={useEarlierActions(inspection)}
        isEmpty={(actions) => actions.length === 0}
        empty={
          <EmptyState
            icon="checkmark-done"
            title="Nothing left open"
            message="Every earlier action at this site is closed."
          />
        }
      >
        {(actions) => <ActionList actions={actions} />}
      </QueryState>
    </Screen>
  );
}

/** What earlier inspections of a site left open, to be checked during this walk. */
export function EarlierActionsScreen({ route }) {
  return (
    <WithInspection id={route.params.inspectionId} title="Open from earlier visits">
      {({ content }) => <EarlierActions inspection={content.inspection} />}
    </WithInspection>
  );
}
