import { z } from 'zod';
import { BOUNDS } from '../bounds.js';
import {
  calendarDate,
  id,
  instant,
  line,
  optionalEmail,
  orEmpty,
  paragraphs,
  sha256,
} from '../fields.js';

export const ACTION_STATUSES = ['open', 'in_progress', 'closed'];

export const correctiveActionSchema = z
  .object({
    observationId: id(),
    title: orEmpty(line(BOUNDS.noteLength), ''),
    assigneeId: orEmpty(id()),
    responsibleParty: orEmpty(line(), ''),
    responsibleEmail: optionalEmail(),
    dueDate: orEmpty(calendarDate()),
    status: orEmpty(z.enum(ACTION_STATUSES), 'open'),
    closeNote: orEmpty(paragraphs(), ''),
    closedAt: orEmpty(instant()),
    reopenReason: orEmpty(paragraphs(), ''),
  })
  .refine(({ status, closeNote }) => status !== 'closed' || closeNote !== '', {
    path: ['closeNote'],
    error: 'Add a note that says how it was fixed',
  });

export const actionEventSchema = z.object({
  actionId: id(),
  // The server alone writes the other two kinds, `fix_reported` and `notified`.
  kind: z.enum(['created', 'comment', 'photo', 'changed', 'closed', 'reopened', 'sent_back']),
  text: orEmpty(paragraphs(), ''),
  sha256: orEmpty(sha256()),
  createdAt: orEmpty(instant()),
});
