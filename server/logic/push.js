import { canSeeGroup, canSeeInspection } from '@toeboard/core/inspections/access.js';
import { parentIdOf } from '@toeboard/core/records/types.js';
import { applyPush } from '@toeboard/core/sync/push.js';
import { readPush } from '@toeboard/core/sync/wire.js';
import { compact, isSubset, partition, union, uniq } from 'es-toolkit';
import { findChecklists } from '../data/checklists.js';
import { insertConflictCopies } from '../data/conflictCopies.js';
import { listGroups } from '../data/groups.js';
import { findRecords, locateRecords } from '../data/records.js';
import { listUsers } from '../data/users.js';
import { inCompanyWrite } from './companyWrite.js';
import { authorOf, commitChanges } from './records.js';

const listDistinct = (records, field) => compact(uniq(records.map((record) => record[field])));

async function listWritableGroupIds(trx, user, requestedIds) {
  if (isSubset(user.groupIds, requestedIds)) return requestedIds;
  const groups = await listGroups(trx, user.companyId);
  return listDistinct(groups, 'id').filter((id) => canSeeGroup(user, id));
}

/** @returns {Promise<import('@toeboard/core/sync/push.js').Known>} */
async function loadPushContext({ trx, company }, user, sent) {
  // An answer has no row of its own, and references nothing but its inspection.
  const nonAnswers = sent.filter(({ type }) => type !== 'itemResponse');
  const ids = union(listDistinct(nonAnswers, 'id'), compact(sent.map(parentIdOf)));
  const located = await locateRecords(trx, ids);
  const [reachable, foreign] = partition(located, (location) => canSeeInspection(user, location));
  const inspections = await findRecords(trx, listDistinct(reachable, 'inspectionId'));

  const stored = [...inspections.values()].map(([inspection]) => inspection);
  const checklistIds = listDistinct([...stored, ...nonAnswers], 'checklistId');
  const checklists = await findChecklists(trx, user.companyId, checklistIds);
  const hasAssignee = nonAnswers.some((record) => record.assigneeId);
  return {
    inspections,
    foreignIds: new Set(listDistinct(foreign, 'id')),
    checklists: new Map(checklists.map(({ id, items }) => [id, items])),
    groupIds: await listWritableGroupIds(trx, user, listDistinct(nonAnswers, 'groupId')),
    people: hasAssignee ? await listUsers(trx, user.companyId) : [],
    timeZone: company.timeZone,
  };
}

/** Takes a device's records, and tells for each what became of it. */
export async function pushRecords(services, user, { deviceId, records }) {
  const entries = readPush(records);
  const sent = compact(entries.map((entry) => entry.incoming));

  return inCompanyWrite(services, user.companyId, async (write) => {
    const known = await loadPushContext(write, user, sent);
    const author = authorOf(write, user, deviceId);
    const { changes, conflicts, results } = applyPush(entries, known, author);
    await commitChanges(services, write, changes);
    if (conflicts.length > 0) await insertConflictCopies(write.trx, conflicts, write.stamp);
    return { results: results(), serverTime: author.now };
  });
}
