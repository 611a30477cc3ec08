import { RunButtons } from '../../components/run/RunButtons.js';
import { RunPanes } from '../../components/run/RunPanes.js';
import { Score } from '../../components/run/Score.js';
import { WithInspection } from '../../components/run/WithInspection.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Screen } from '../../components/ui/Screen.js';
import { RunContext } from '../../context/RunContext.js';
import { useRunValue } from '../../hooks/useRun.js';

function ChecklistRun(inspection) {
  const { content, summary } = inspection;
  const { answeredCount, itemCount, criticalCount, score, status } = summary;
  const run = useRunValue(inspection);

  return (
    <RunContext value={run}>
      <Screen
        wide
        scroll={false}
        title={content.inspection.siteName}
        subtitle={`${answeredCount} of ${itemCount} answered · ${criticalCount} critical`}
        right={<Score score={score} />}
        below={<ProgressBar label="Items answered" value={answeredCount} max={itemCount} />}
        footer={<RunButtons content={content} status={status} />}
      >
        <RunPanes content={content} summary={summary} />
      </Screen>
    </RunContext>
  );
}

export function ChecklistRunScreen({ route }) {
  const { inspectionId } = route.params;
  return (
    <WithInspection id={inspectionId} title="Inspection">
      {(inspection) => <ChecklistRun key={inspectionId} {...inspection} />}
    </WithInspection>
  );
}
