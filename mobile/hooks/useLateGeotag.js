import { isFinished } from '@toeboard/core/inspections/status.js';
import { positionFromFix } from '../utils/coordinates.js';
import { useRecords } from './useRecords.js';
import { useWorkspace } from './useWorkspace.js';

/** Adds a fix that came after Setup was left, unless the inspection has a position or is done. */
export function useLateGeotag() {
  const { inspections } = useWorkspace();
  const { save } = useRecords();
  return async (id, fix) => {
    const inspection = (await inspections.recordsOf(id)).find((record) => record.id === id);
    if (inspection?.lat === null && !inspection.deleted && !isFinished(inspection)) {
      await save({ type: 'inspection', id, ...positionFromFix(fix) });
    }
  };
}
