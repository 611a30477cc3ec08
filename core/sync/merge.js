import { haveSameContent } from '../records/content.js';
import { RECORD_TYPES } from '../records/types.js';

/**
 * A record as the server keeps it. `deviceId` wrote this version. `receipts` holds, for each
 * device, the `updatedAt` of its last push and the version that stood after it: that is how a
 * replay is known, whatever the device's clock says. Neither goes back on the wire.
 * @typedef {object} StoredRecord
 * @property {string} deviceId
 * @property {Record<string, [sentAt: string, storedAt: string]>} receipts
 */

const earlier = (one, other) => (one < other ? one : other);

/** The `updatedAt` of an edit made at `time`: it names a version, so it must always move on. */
export function nextVersion(previous, time) {
  if (!previous || time > previous) return time;
  return new Date(Date.parse(previous) + 1).toISOString();
}

function isReplay(incoming, receipt, now) {
  if (!receipt) return false;
  const [sentAt, storedAt] = receipt;
  const sawTheReply = incoming.baseUpdatedAt !== null && incoming.baseUpdatedAt >= storedAt;
  const clockWasSetBack = sentAt > now && incoming.updatedAt <= now;
  return incoming.updatedAt <= sentAt && !sawTheReply && !clockWasSetBack;
}

/** The stored record with the edit laid over it, so a tombstone keeps what it hides. */
function applyEdit(stored, { baseUpdatedAt: _base, ...fields }, now) {
  const edit = { ...stored, ...fields, updatedAt: earlier(fields.updatedAt, now) };
  const { madeAt } = RECORD_TYPES[edit.type];
  if (madeAt) edit[madeAt] ??= stored?.[madeAt] ?? edit.updatedAt;
  return edit;
}

/**
 * Decides what one pushed record does to the stored one.
 * @param {StoredRecord | undefined} stored
 * @param {object} incoming From `parseRecord`.
 * @param {{ deviceId: string, now: string }} push
 * @returns {{ record: StoredRecord, loser?: object, loserWasStored?: boolean }} `record` is what
 *   stands afterwards: `stored` itself when nothing changes. `loser` is there after a conflict.
 */
export function mergeRecord(stored, incoming, { deviceId, now }) {
  const edit = applyEdit(stored, incoming, now);
  const save = (content) => {
    const updatedAt = nextVersion(stored?.updatedAt, edit.updatedAt);
    const receipts = { ...stored?.receipts, [deviceId]: [incoming.updatedAt, updatedAt] };
    return { ...content, updatedAt, deviceId, receipts };
  };

  if (!stored) return { record: save(edit) };
  if (haveSameContent(stored, edit)) return { record: stored };
  if (incoming.baseUpdatedAt === stored.updatedAt) return { record: save(edit) };

  const receipt = Object.hasOwn(stored.receipts, deviceId) && stored.receipts[deviceId];
  if (isReplay(incoming, receipt, now)) return { record: stored };
  if (stored.deviceId === deviceId) {
    return { record: incoming.updatedAt > earlier(...receipt) ? save(edit) : stored };
  }

  const { reconcile = (winner) => winner } = RECORD_TYPES[stored.type];
  if (edit.updatedAt > stored.updatedAt) {
    return { record: save(reconcile(edit, stored)), loser: stored, loserWasStored: true };
  }
  const winner = reconcile(stored, edit);
  return { record: winner === stored ? stored : save(winner), loser: edit, loserWasStored: false };
}
