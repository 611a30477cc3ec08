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
  required,
  sha256,
} from '../fields.js';
import { CLIENT_EVENT_KINDS } from './eventKinds.js';
import { ACTION_STATUSES } from './status.js';

const NO_CLOSE_NOTE = 'Add a note that says how it was fixed';

export const actionStatus = () =>
  z.enum(Object.keys(ACTION_STATUSES), 'The status is open, in_progress or closed');

export const correctiveActionSchema = z
  .object({
    observationId: id(),
    title: orEmpty(line(BOUNDS.noteLength), ''),
    assigneeId: orEmpty(id()),
    responsibleParty: orEmpty(line(), ''),
    responsibleEmail: optionalEmail(),
    dueDate: orEmpty(calendarDate()),
    status: orEmpty(actionStatus(), 'open'),
    closeNote: orEmpty(paragraphs(), ''),
    closedAt: orEmpty(instant()),
    reopenReason: orEmpty(paragraphs(), ''),
  })
  .refine(({ status, closeNote }) => status !== 'closed' || closeNote !== '', {
    path: ['closeNote'],
    error: NO_CLOSE_NOTE,
  });

export const actionEventSchema = z
  .object({
    actionId: id(),
    kind: z.enum(CLIENT_EVENT_KINDS, 'That is not a kind of history entry that you can add'),
    text: orEmpty(paragraphs(), ''),
    sha256: orEmpty(sha256()),
    createdAt: orEmpty(instant()),
  })
  .refine((event) => event.kind !== 'comment' || event.text !== '' || event.sha256 !== null, {
    path: ['text'],
    error: 'Write a comment',
  })
  .refine((event) => event.kind !== 'photo' || event.sha256 !== null, {
    path: ['sha256'],
    error: 'Add the photo',
  });

// What the app's forms ask for.

export const closeSchema = z.object({ note: required(paragraphs(), NO_CLOSE_NOTE) });

export const reopenSchema = z.object({
  reason: required(paragraphs(), 'Say why this action is being reopened'),
});

export const sendBackSchema = z.object({
  reason: required(paragraphs(), 'Say what still needs to be done'),
});

export const commentSchema = z.object({ text: required(paragraphs(), 'Write a comment') });

export const titleSchema = z.object({
  title: required(line(BOUNDS.noteLength), 'Say what needs to be done'),
});

export const dueDateSchema = z.object({ dueDate: calendarDate() });

export const dueRangeSchema = z
  .object({ dueFrom: orEmpty(calendarDate()), dueTo: orEmpty(calendarDate()) })
  .refine(({ dueFrom, dueTo }) => !dueFrom || !dueTo || dueFrom <= dueTo, {
    path: ['dueTo'],
    error: 'Choose a date on or after the first one',
  });

export const partySchema = z.object({
  responsibleParty: correctiveActionSchema.shape.responsibleParty,
  responsibleEmail: correctiveActionSchema.shape.responsibleEmail,
});
