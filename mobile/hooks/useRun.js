import { sectionsOf } from '@toeboard/core/inspections/sections.js';
import { isFinished } from '@toeboard/core/inspections/status.js';
import { groupBy } from 'es-toolkit';
import { useContext, useMemo } from 'react';
import { RunContext } from '../context/RunContext.js';
import { GENERAL_ROW, resultsOf } from '../utils/checklistRows.js';
import { useAnswers } from './useAnswers.js';
import { useOpenObservation } from './useOpenObservation.js';
import { usePreviousVisit } from './usePreviousVisit.js';

/** An inspection arranged for the Checklist Run: the value of its RunContext. */
export function useRunValue({ content, checklist: { items }, summary }) {
  const { inspection, responses, observations, photos } = content;
  const observationsByRow = useMemo(
    () => groupBy(observations, ({ itemId }) => itemId ?? GENERAL_ROW.id),
    [observations],
  );

  return {
    items,
    sections: useMemo(() => sectionsOf(items), [items]),
    results: useMemo(() => resultsOf(responses), [responses]),
    observationsByRow,
    hasGeneral: GENERAL_ROW.id in observationsByRow,
    photosByObservation: useMemo(() => groupBy(photos, (photo) => photo.observationId), [photos]),
    previousVisit: usePreviousVisit(inspection).data,
    isReadOnly: isFinished(summary),
    ...useAnswers(inspection.id),
    ...useOpenObservation(inspection.id),
  };
}

export const useRun = () => useContext(RunContext);
