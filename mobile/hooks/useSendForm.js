import { useMutation } from '@tanstack/react-query';
import { contactAddressOf } from '@toeboard/core/inspections/contact.js';
import { sealOf } from '@toeboard/core/inspections/seal.js';
import { SEND_COUNTERS } from '@toeboard/core/plans/limits.js';
import { STANDARD_TEMPLATE } from '@toeboard/core/reports/templates.js';
import { checkSubmission } from '@toeboard/core/submissions/rules.js';
import { sendChoicesSchema } from '@toeboard/core/submissions/schemas.js';
import { compact, uniq } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useCurrentPlan } from './useCurrentPlan.js';
import { useGate } from './useGate.js';
import { useSends } from './useSends.js';
import { useZodForm } from './useZodForm.js';

/** The contact's address can be added or corrected while the form is open. */
function useFollowContact({ getValues, setValue }, contact) {
  const followed = useRef(contact);
  useEffect(() => {
    const before = followed.current;
    followed.current = contact;
    const recipients = getValues('recipients');
    const wasLeftOut = before && !recipients.includes(before);
    if (before === contact || wasLeftOut) return;
    const others = recipients.filter((email) => email !== before);
    setValue('recipients', compact(uniq([contact, ...others])), {
      shouldValidate: Boolean(contact),
    });
  }, [contact, getValues, setValue]);
}

/**
 * The sender's choices, and `sending`: a mutation that takes the kind of submission.
 * @param {{ onSent: (outcome: { kind: string, submission: object | null }) => void, onStopped: () => void }} events
 *   The submission is null while the send stays queued. A refusal or a bad field stops it.
 */
export function useSendForm(content, { onSent, onStopped }) {
  const { inspection } = content;
  const contact = contactAddressOf(inspection);
  const plan = useCurrentPlan();
  const { admit, askServer } = useGate();
  const { send } = useSends(inspection.id);
  const form = useZodForm(sendChoicesSchema, {
    recipients: compact([contact]),
    format: 'pdf',
    template: STANDARD_TEMPLATE,
  });
  useFollowContact(form, contact);

  async function submit(kind) {
    const request = { ...form.getValues(), kind, contentHash: sealOf(content) };
    checkSubmission(content, request, plan);

    async function sendTo({ recipients }) {
      if (!(await admit(SEND_COUNTERS[kind]))) return;
      onSent({ kind, submission: await askServer(() => send({ ...request, recipients })) });
    }
    if (kind === 'courtesy') await sendTo({ recipients: [contact] });
    else await form.handleSubmit(sendTo, onStopped)();
  }

  return {
    control: form.control,
    sending: useMutation({ mutationFn: submit, onError: onStopped }),
  };
}
