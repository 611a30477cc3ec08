import { isFinished } from '@toeboard/core/inspections/status.js';
import { ObservationEditor } from '../../components/observation/ObservationEditor.js';
import { ObservationRecord } from '../../components/observation/ObservationRecord.js';
import { WithInspection } from '../../components/run/WithInspection.js';
import { ROUTES } from '../../constants/routes.js';
import { useBackTo } from '../../hooks/useBackTo.js';
import { findingAt } from '../../utils/findingAt.js';

/** Opens an observation, or starts one under a new `observationId`, on `itemId` if given. */
export function ObservationScreen({ route: { params } }) {
  const { inspectionId, observationId } = params;
  const goBack = useBackTo(ROUTES.inspection, { inspectionId });

  function select({ content, checklist, summary }) {
    const finding = findingAt({ content, checklist }, params);
    return finding.observation || !isFinished(summary) ? { content, summary, finding } : null;
  }

  return (
    <WithInspection id={inspectionId} title="Observation" select={select}>
      {(found) => {
        const Body = isFinished(found.summary) ? ObservationRecord : ObservationEditor;
        return (
          <Body key={observationId} {...found} observationId={observationId} onBack={goBack} />
        );
      }}
    </WithInspection>
  );
}
