import { getResultsByItemId } from '@toeboard/core/inspections/results.js';
import { sectionsOf } from '@toeboard/core/inspections/sections.js';
import { isFinished } from '@toeboard/core/inspections/status.js';
import { groupBy, maxBy } from 'es-toolkit';
import { useContext, useMemo, useState } from 'react';
import { RunContext } from '../context/RunContext.js';
import { GENERAL_ROW } from '../utils/checklistRows.js';
import { useAnswers } from './useAnswers.js';
import { useInspection } from './useInspection.js';
import { useOpenObservation } from './useOpenObservation.js';
import { usePreviousVisit } from './usePreviousVisit.js';

const findLastAnsweredItemId = (responses) =>
  maxBy(responses, ({ updatedAt }) => Date.parse(updatedAt))?.itemId;

function groupFindings(observations, photos) {
  const observationsByRow = groupBy(observations, ({ itemId }) => itemId ?? GENERAL_ROW.id);
  return {
    observationsByRow,
    hasGeneral: GENERAL_ROW.id in observationsByRow,
    photosByObservation: groupBy(photos, (photo) => photo.observationId),
  };
}

/** The value of RunContext. It keeps its identity when an answer changes. */
export function useRunValue({ content, checklist: { items }, summary }) {
  const { inspection, responses, observations, photos } = content;
  const inspectionId = inspection.id;
  const isReadOnly = isFinished(summary);
  const [initialItemId] = useState(() => (isReadOnly ? null : findLastAnsweredItemId(responses)));
  const sections = useMemo(() => sectionsOf(items), [items]);
  const findings = useMemo(() => groupFindings(observations, photos), [observations, photos]);
  const previousVisit = usePreviousVisit(inspection).data;
  const answerActions = useAnswers(inspectionId);
  const observationActions = useOpenObservation(inspectionId);

  return useMemo(
    () => ({
      inspectionId,
      isReadOnly,
      initialItemId,
      items,
      sections,
      previousVisit,
      ...findings,
      ...answerActions,
      ...observationActions,
    }),
    [
      inspectionId,
      isReadOnly,
      initialItemId,
      items,
      sections,
      previousVisit,
      findings,
      answerActions,
      observationActions,
    ],
  );
}

export const useRun = () => useContext(RunContext);

/**
 * Subscribes to one value of the open inspection. The caller re-renders only when it changes.
 * @param {(view: { content: object, summary: object }) => unknown} select
 */
export const useRunSelector = (select) =>
  useInspection(useRun().inspectionId, (view) => view && select(view)).data;

/** @param {(resultsByItemId: Map<string, string>) => unknown} [select] Defaults to the whole map. */
export const useRunResults = (select = (results) => results) =>
  useRunSelector(({ content }) => select(getResultsByItemId(content.responses)));
