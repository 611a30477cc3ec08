import { isTemplateInPlan, STANDARD_TEMPLATE } from '@toeboard/core/reports/templates.js';
import { sendChoicesSchema } from '@toeboard/core/submissions/schemas.js';
import { compact, uniq, without } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { readDraft, writeDraft } from '../database/drafts.js';
import { useCurrentPlan } from './useCurrentPlan.js';
import { orToast } from './useRecords.js';
import { useWorkspace } from './useWorkspace.js';
import { useZodForm } from './useZodForm.js';

/** Returns `recipients` itself if the contact is unchanged, or the sender had removed them. */
function replaceContact(recipients, previousContact, contact) {
  const wasRemoved = previousContact && !recipients.includes(previousContact);
  if (previousContact === contact || wasRemoved) return recipients;
  return compact(uniq([contact, ...without(recipients, previousContact)]));
}

/** The contact's address can be added or corrected while the form is open. */
function useFollowContact({ getValues, setValue }, contact) {
  const previousContact = useRef(contact);
  useEffect(() => {
    const current = getValues('recipients');
    const updated = replaceContact(current, previousContact.current, contact);
    previousContact.current = contact;
    if (updated !== current) setValue('recipients', updated, { shouldValidate: Boolean(contact) });
  }, [contact, getValues, setValue]);
}

/** A draft can outlast the trial or plan that included its template. */
function useResetLockedTemplate({ control, setValue }) {
  const isLocked = !isTemplateInPlan(useWatch({ control, name: 'template' }), useCurrentPlan());
  useEffect(() => {
    if (isLocked) setValue('template', STANDARD_TEMPLATE);
  }, [isLocked, setValue]);
}

/**
 * The form for a report's recipients, format and template. Every change is stored on the device as
 * a draft, which is restored on mount until `clearDraft` is called.
 * @param {string} contact The site contact's email address, or ''.
 */
export function useSendChoices(inspectionId, contact) {
  const { db } = useWorkspace();
  const form = useZodForm(sendChoicesSchema, {
    recipients: compact([contact]),
    format: 'pdf',
    template: STANDARD_TEMPLATE,
  });
  const { subscribe, reset } = form;
  useFollowContact(form, contact);
  useResetLockedTemplate(form);

  const draftName = `send ${inspectionId}`;
  const saveDraft = (draft) => orToast(db.write((sql) => writeDraft(sql, draftName, draft)));
  const handleChange = useEffectEvent((values) => saveDraft({ values, contact }));
  const restoreDraft = useEffectEvent(async () => {
    const draft = await db.read((sql) => readDraft(sql, draftName));
    if (!draft) return;
    const recipients = replaceContact(draft.values.recipients, draft.contact, contact);
    reset({ ...draft.values, recipients });
  });

  useEffect(() => {
    orToast(restoreDraft());
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => handleChange(values),
    });
  }, [subscribe]);

  return { form, clearDraft: () => saveDraft(null) };
}
