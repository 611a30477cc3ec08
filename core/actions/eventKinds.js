/** The kinds of history entry that a client may push. */
export const CLIENT_EVENT_KINDS = [
  'created',
  'comment',
  'photo',
  'retitled',
  'assigned',
  'delegated',
  'rescheduled',
  'started',
  'changed',
  'sent_back',
  'closed',
  'reopened',
];

/** These name staff and other parties' addresses, so a fix link does not show them. */
export const INTERNAL_EVENT_KINDS = ['assigned', 'delegated', 'notified', 'undelivered'];

/** Such an entry is true only if its action's edit is taken. A comment or photo stands alone. */
export const tellsOfAnEdit = ({ type, kind }) =>
  type === 'actionEvent' && kind !== 'comment' && kind !== 'photo';
