import { useMutation } from '@tanstack/react-query';
import { contactAddressOf } from '@toeboard/core/inspections/contact.js';
import { sealOf } from '@toeboard/core/inspections/seal.js';
import { SEND_COUNTERS } from '@toeboard/core/plans/limits.js';
import { checkSubmission } from '@toeboard/core/submissions/rules.js';
import { useCurrentPlan } from './useCurrentPlan.js';
import { useGate } from './useGate.js';
import { useSendChoices } from './useSendChoices.js';
import { useSends } from './useSends.js';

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
  const { form, clearDraft } = useSendChoices(inspection.id, contact);

  async function submit(kind) {
    const request = { ...form.getValues(), kind, contentHash: sealOf(content) };
    checkSubmission(content, request, plan);

    async function sendTo({ recipients }) {
      if (!(await admit(SEND_COUNTERS[kind]))) return;
      const submission = await askServer(() => send({ ...request, recipients }));
      if (kind === 'full') await clearDraft();
      onSent({ kind, submission });
    }
    if (kind === 'courtesy') await sendTo({ recipients: [contact] });
    else await form.handleSubmit(sendTo, onStopped)();
  }

  return {
    control: form.control,
    sending: useMutation({ mutationFn: submit, onError: onStopped }),
  };
}
