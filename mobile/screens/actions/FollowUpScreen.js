import { byUrgency } from '@toeboard/core/actions/lists.js';
import { isClosed } from '@toeboard/core/actions/status.js';
import { withFindings } from '@toeboard/core/actions/withFindings.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ActionList } from '../../components/actions/ActionList.js';
import { FixLinks } from '../../components/actions/FixLinks.js';
import { describeProgress } from '../../components/actions/FollowUpRow.js';
import { Field } from '../../components/form/Field.js';
import { WithInspection } from '../../components/run/WithInspection.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Screen } from '../../components/ui/Screen.js';
import { useCloseOutReport } from '../../hooks/useActionFiles.js';
import { layout } from '../../styles/layout.js';

const buildActionRows = (content, items) =>
  withFindings(content, items)
    .map((action) => ({ ...action, photoSha256: action.photos[0]?.sha256 }))
    .sort(byUrgency);

function Progress({ actions }) {
  return (
    <Card title={describeProgress(actions)}>
      <ProgressBar
        label="Actions closed"
        tone="success"
        value={actions.filter(isClosed).length}
        max={actions.length}
      />
    </Card>
  );
}

function FollowUp({ content, checklist }) {
  const rows = useMemo(() => buildActionRows(content, checklist.items), [content, checklist]);
  const report = useCloseOutReport(content.inspection);

  return (
    <Screen
      scroll={false}
      title="Follow-up"
      subtitle={content.inspection.siteName}
      footer={
        rows.length > 0 && (
          <View style={layout.fill}>
            <Field error={report.error?.message}>
              <Button
                icon="download-outline"
                title="Close-out report"
                loading={report.isPending}
                onPress={() => report.mutate()}
              />
            </Field>
          </View>
        )
      }
    >
      {rows.length > 0 ? (
        <ActionList
          actions={rows}
          ListHeaderComponent={<Progress actions={rows} />}
          ListFooterComponent={<FixLinks content={content} />}
        />
      ) : (
        <EmptyState
          icon="construct-outline"
          title="No corrective actions"
          message="Open one of this inspection's observations to add one."
        />
      )}
    </Screen>
  );
}

/** One inspection's actions, with their fix links and the close-out report. */
export function FollowUpScreen({ route }) {
  return (
    <WithInspection id={route.params.inspectionId} title="Follow-up">
      {(inspection) => <FollowUp {...inspection} />}
    </WithInspection>
  );
}
