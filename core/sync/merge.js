import { isFinished } from '../inspections/status.js';
import { haveSameContent } from '../records/content.js';
import { RECORD_TYPES } from '../records/types.js';

/**
 * A record as the server keeps it. None of these fields goes back on the wire.
 * @typedef {object} StoredRecord
 * @property {string | null} deviceId The device that wrote this version; null if the server did.
 * @property {string | null} editedBy The user who is told if this version loses a conflict.
 * @property {[deviceId: string, sentAt: string, storedAt: string][]} receipts For each device,
 *   the `updatedAt` of its last push and the version that stood after it. That is how a replay
 *   is known, whatever the device's clock says.
 * @property {string} stamp The company's change clock when it last changed.
 * @property {boolean} live Neither deleted nor under a tombstone.
 */

const earlier = (one, other) => (one < other ? one : other);

/** The `updatedAt` of an edit made at `time`: it names a version, so it must always move on. */
export function nextVersion(previous, time) {
  if (!previous || time > previous) return time;
  return new Date(Date.parse(previous) + 1).toISOString();
}

function isReplay(incoming, [, sentAt, storedAt], now) {
  if (incoming.updatedAt === sentAt) return true;
  const sawTheReply = incoming.baseUpdatedAt !== null && incoming.baseUpdatedAt >= storedAt;
  const clockWasSetBack = sentAt > now && incoming.updatedAt <= now;
  return !sawTheReply && incoming.updatedAt <= (clockWasSetBack ? storedAt : sentAt);
}

/** Whether a replayed edit was beaten by the version that still stands: its sender may not know. */
const lostTo = (stored, edit, [deviceId, , storedAt]) =>
  stored.updatedAt === storedAt &&
  ![deviceId, null].includes(stored.deviceId) &&
  !haveSameContent(stored, edit);

/** The stored record with the edit laid over it, so a tombstone keeps what it hides. */
function applyEdit(stored, incoming, { deviceId, userId, now }) {
  const updatedAt = earlier(incoming.updatedAt, now);
  // V8 runs Object.assign several times faster than a spread, and a push has hundreds of records.
  const edit = Object.assign({}, stored, incoming);
  edit.updatedAt = updatedAt;
  edit.deviceId = deviceId;
  edit.editedBy = userId;
  const { madeAt } = RECORD_TYPES[edit.type];
  if (madeAt) edit[madeAt] ??= stored?.[madeAt] ?? updatedAt;
  if (edit.type === 'inspection' && isFinished(edit)) {
    edit.completedAt ??= stored?.completedAt ?? updatedAt;
  }
  return edit;
}

/** What the loser imposes on the winner makes a version that no device has seen. */
function reconcile(winner, loser) {
  const blend = RECORD_TYPES[winner.type].reconcile?.(winner, loser) ?? winner;
  return blend === winner ? winner : { ...blend, deviceId: null };
}

/** Sets `updatedAt` and the pushing device's receipt on `record`, which must be a new object. */
function setVersion(record, updatedAt, incoming, { deviceId }) {
  const receipt = [deviceId, incoming.updatedAt, updatedAt];
  const otherReceipts = record.receipts?.filter(([id]) => id !== deviceId);
  record.updatedAt = updatedAt;
  record.receipts = otherReceipts ? [...otherReceipts, receipt] : [receipt];
  return record;
}

/**
 * Decides what one pushed record does to the stored one.
 * @param {StoredRecord | undefined} stored
 * @param {object} incoming From `parseRecord`.
 * @param {{ deviceId: string, userId: string, now: string }} push
 * @returns {{ record: StoredRecord, loser?: StoredRecord }} `record` is what stands afterwards:
 *   `stored` itself after a replay, and the same version with a new receipt after an edit that
 *   lost or changed nothing. `loser` is there after a conflict, and after a loser's replay.
 */
export function mergeRecord(stored, incoming, push) {
  const edit = applyEdit(stored, incoming, push);

  function acceptVersion(content) {
    if (content === stored) return setVersion({ ...stored }, stored.updatedAt, incoming, push);
    return setVersion(content, nextVersion(stored?.updatedAt, edit.updatedAt), incoming, push);
  }

  if (!stored) return { record: acceptVersion(edit) };

  const receipt = stored.receipts.find(([deviceId]) => deviceId === push.deviceId);
  const sawStored = incoming.baseUpdatedAt === stored.updatedAt;
  if (!sawStored && receipt && isReplay(incoming, receipt, push.now)) {
    return lostTo(stored, edit, receipt) ? { record: stored, loser: edit } : { record: stored };
  }
  if (haveSameContent(stored, edit)) return { record: acceptVersion(stored) };
  if (sawStored || stored.deviceId === push.deviceId) return { record: acceptVersion(edit) };

  const [winner, loser] = edit.updatedAt > stored.updatedAt ? [edit, stored] : [stored, edit];
  return { record: acceptVersion(reconcile(winner, loser)), loser };
}
