import { useEffect, useEffectEvent } from 'react';
import { readDraft, writeDraft } from '../database/drafts.js';
import { orToast } from './useRecords.js';
import { useWorkspace } from './useWorkspace.js';
import { useZodForm } from './useZodForm.js';

/**
 * A form of one text field. What is typed is kept on the device under `draftName` until it is
 * used, so it outlives Back, a closed sheet and the app being ended behind the camera.
 */
export function useDraftForm(schema, draftName, start = '') {
  const { db } = useWorkspace();
  const [name] = Object.keys(schema.shape);
  const form = useZodForm(schema, { [name]: start });
  const keep = (text) => orToast(db.write((sql) => writeDraft(sql, draftName, text)));

  const restore = useEffectEvent(async () => {
    const text = await db.read((sql) => readDraft(sql, draftName));
    if (text && form.getValues(name) === start) form.setValue(name, text);
  });
  useEffect(() => {
    orToast(restore());
  }, []);

  return {
    field: { control: form.control, name, onChangeText: keep },
    isSubmitting: form.formState.isSubmitting,
    /** @param {(values: object) => Promise<boolean>} save */
    submit: (save) =>
      form.submit(async (values) => {
        if (!(await save(values))) return;
        form.reset();
        await keep('');
      }),
  };
}
