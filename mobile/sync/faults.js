import { BOUNDS } from '@toeboard/core/bounds.js';

// Past this many, the trouble is more likely the inspection's than any one record's.
const FAULTS_AN_INSPECTION = 3;

/**
 * Finds, by halving, the records that make the server fail, so that one push can go on without
 * them and what is under them. They stay local, and the next push tries them again.
 * @param {() => Promise<unknown>} pushNothing Rejects if the server fails whatever it is sent.
 */
export function createFaultFinder(pushNothing) {
  const troubledInspectionIds = [];
  const finder = {
    error: null,
    batchSize: BOUNDS.pushRecords,
    skippedIds: [],

    /** @throws The error, if no record is to blame for it. */
    async narrowDown(error, batch) {
      if (error.code !== 'internal') throw error;
      if (!finder.error) await pushNothing();
      finder.error = error;
      if (batch.length > 1) finder.batchSize = Math.ceil(batch.length / 2);
      else skip(batch[0]);
    },
  };

  function skip({ record, inspectionId }) {
    troubledInspectionIds.push(inspectionId);
    const faultCount = troubledInspectionIds.filter((id) => id === inspectionId).length;
    finder.skippedIds.push(faultCount < FAULTS_AN_INSPECTION ? record.id : inspectionId);
    finder.batchSize = BOUNDS.pushRecords;
  }

  return finder;
}
