import { dateIn } from '../dates.js';
import { editedFieldsOf, haveSameContent } from '../records/content.js';
import { defaultsFor } from './defaults.js';
import { asRaised } from './details.js';

/** Whether `action` holds only the defaults of its finding, so that no user input is in it. */
function hasOnlyDefaults(action, records, { change, timeZone }) {
  // A chosen date can equal the default of the day on which it was chosen.
  if (records.some(({ actionId, kind }) => actionId === action.id && kind === 'rescheduled')) {
    return false;
  }
  const observation = change.get(action.observationId);
  const item = change.items.find(({ id }) => id === observation.itemId);
  const defaults = defaultsFor({ observation, item }, dateIn(action.updatedAt, timeZone));
  return (
    haveSameContent(action, asRaised(action)) &&
    Object.entries(defaults).every(([field, value]) => !action[field] || action[field] === value)
  );
}

/**
 * An action's id is derived from its observation, so two devices can each create the same action.
 * A version with only defaults is then replaced by the other without a conflict. If both have
 * only defaults, the earlier due date wins.
 * @param {object} context
 * @param {import('../sync/InspectionChange.js').InspectionChange} context.change
 * @param {object[]} context.sent Every record of the same push.
 * @param {string} context.timeZone The company's.
 * @returns {object} The record to merge with `stored`: `incoming` itself in any other case.
 */
export function resolveDuplicateAction(stored, incoming, context) {
  const isCreation = incoming.type === 'correctiveAction' && incoming.baseUpdatedAt === null;
  if (!isCreation || incoming.deleted || !stored || stored.deleted) return incoming;
  const { change, sent } = context;
  const { deviceId } = change.author;
  const [, lastSentAt] = stored.receipts.find(([senderId]) => senderId === deviceId) ?? [];
  // After a lost reply, an edit has no base version either. Only a replay is still a creation.
  if (lastSentAt && lastSentAt !== incoming.updatedAt) return incoming;

  const overwrite = { ...incoming, baseUpdatedAt: stored.updatedAt };
  const canOverwrite = !lastSentAt && hasOnlyDefaults(stored, change.records, context);
  if (!hasOnlyDefaults(incoming, sent, context)) return canOverwrite ? overwrite : incoming;

  const isDueEarlier = incoming.dueDate !== null && incoming.dueDate < stored.dueDate;
  return canOverwrite && isDueEarlier ? overwrite : { ...incoming, ...editedFieldsOf(stored) };
}
