import { VERIFIED } from '@toeboard/core/actions/edits.js';
import { closeSchema, reopenSchema, sendBackSchema } from '@toeboard/core/actions/schemas.js';

const CLOSING = {
  schema: closeSchema,
  label: 'Close note',
  takesPhotos: true,
  done: 'Action closed',
};

/** The steps that need a few words first, by their name in `useActionEdits`. */
export const ACTION_STEPS = {
  close: {
    ...CLOSING,
    button: 'Close action',
    title: 'How was it fixed?',
    hint: 'This goes into the close-out report.',
  },
  verify: {
    ...CLOSING,
    button: 'Verify and close',
    title: 'Is the fix complete?',
    hint: 'Say how you checked it. This goes into the close-out report.',
    start: VERIFIED,
  },
  sendBack: {
    schema: sendBackSchema,
    button: 'Send back',
    title: 'What is still wrong?',
    label: 'Reason',
    hint: 'Whoever reported the fix is emailed this.',
    done: 'Action sent back',
  },
  reopen: {
    schema: reopenSchema,
    button: 'Reopen',
    title: 'Why reopen it?',
    label: 'Reason',
    hint: 'The earlier close note stays in the history.',
    done: 'Action reopened',
  },
};
