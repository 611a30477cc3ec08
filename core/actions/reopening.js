import { invalidField } from '../problems.js';
import { reopenSchema } from './schemas.js';
import { isClosed } from './status.js';

/**
 * A push's rule: the reason is in `reopenReason`, or in a `reopened` entry or a comment sent along.
 * An edit that never saw the closure reopens nothing, so it needs none.
 */
export function reopenedWithReason({ change, stored, standing, sent }) {
  if (stored?.type !== 'correctiveAction' || stored.deleted) return;
  if (!isClosed(stored) || isClosed(standing)) return;

  const entry = sent.find(
    ({ id, actionId, kind, text }) =>
      actionId === stored.id && ['reopened', 'comment'].includes(kind) && text && !change.get(id),
  );
  const { error } = reopenSchema.safeParse({ reason: standing.reopenReason || entry?.text });
  if (error) throw invalidField('reopenReason', error.issues[0].message);
}
