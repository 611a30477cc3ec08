import { formatDate } from '../dates.js';

/** `Apex Framing (crew@example.com)`, or whichever of the two is known. */
export const nameAndAddress = (name, email) =>
  name && email ? `${name} (${email})` : name || email;

/**
 * The details of an action that its history follows. Each has a kind of entry, whose text is the
 * new value in words, so that the entry still reads right after a person is renamed or leaves.
 */
export const DETAILS = [
  { kind: 'retitled', fields: ['title'], textOf: ({ title }) => title },
  {
    kind: 'assigned',
    fields: ['assigneeId'],
    textOf: ({ assigneeId }, people) => people.find(({ id }) => id === assigneeId)?.name ?? '',
  },
  {
    kind: 'delegated',
    fields: ['responsibleParty', 'responsibleEmail'],
    textOf: (action) => nameAndAddress(action.responsibleParty, action.responsibleEmail),
  },
  { kind: 'rescheduled', fields: ['dueDate'], textOf: ({ dueDate }) => formatDate(dueDate) },
];

export const hasChanged = ({ fields }, before, after) =>
  fields.some((field) => before[field] !== after[field]);

/** A new action as it stood when raised, before it was given to anyone or worked on. */
export const asRaised = (action) => ({
  ...action,
  assigneeId: null,
  responsibleParty: '',
  responsibleEmail: '',
  status: 'open',
});

/** The first entry of a history. It keeps the date first set, however often that is moved. */
export const raisedEntry = ({ dueDate }) => ({
  kind: 'created',
  text: `Due ${formatDate(dueDate)}`,
});
