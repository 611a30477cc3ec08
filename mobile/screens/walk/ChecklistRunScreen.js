import { RunLayout } from '../../components/run/RunLayout.js';
import { WithInspection } from '../../components/run/WithInspection.js';
import { RunContext } from '../../context/RunContext.js';
import { useRunValue } from '../../hooks/useRun.js';

function ChecklistRun(inspection) {
  return (
    <RunContext value={useRunValue(inspection)}>
      <RunLayout />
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
