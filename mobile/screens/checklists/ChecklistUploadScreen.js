import { checklistUploadSchema } from '@toeboard/core/checklists/schemas.js';
import { counted } from '@toeboard/core/words.js';
import { z } from 'zod';
import { BadRows } from '../../components/checklists/BadRows.js';
import { CsvFileField } from '../../components/checklists/CsvFileField.js';
import { FileGuide } from '../../components/checklists/FileGuide.js';
import { FormError } from '../../components/form/FormError.js';
import { TextField } from '../../components/form/TextField.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { QueryState } from '../../components/ui/QueryState.js';
import { Screen } from '../../components/ui/Screen.js';
import { ROUTES } from '../../constants/routes.js';
import { useUploadChecklist } from '../../hooks/useChecklistAdmin.js';
import { useChecklist } from '../../hooks/useChecklists.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { showToast } from '../../services/toast.js';

const NEW_VERSION = 'Upload a new version';
const formSchema = checklistUploadSchema.extend({
  document: z.custom(Boolean, 'Choose a CSV file'),
});

function UploadForm({ navigation, previous }) {
  const upload = useUploadChecklist();
  const form = useZodForm(formSchema, {
    document: null,
    title: previous?.title ?? '',
    sector: previous?.sector ?? '',
    replacesId: previous?.id ?? null,
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const isFileRefused = upload.error?.code === 'invalid_checklist';

  function onPick({ name }) {
    upload.reset();
    form.clearErrors('root');
    if (form.getValues('title')) return;
    form.setValue('title', name.replace(/\.\w+$/, ''), { shouldValidate: true });
  }

  // What was picked is the file as it was then, so a corrected one has to be picked again.
  function dropRefusedFile({ code }) {
    if (code === 'invalid_checklist') form.setValue('document', null);
  }

  const save = form.submit(async (values) => {
    const { id, itemCount } = await upload.mutateAsync(values, { onError: dropRefusedFile });
    showToast(`Imported ${counted(itemCount, 'item')}`);
    leave(() => navigation.popTo(ROUTES.checklist, { checklistId: id }));
  });

  return (
    <Screen
      title={previous ? NEW_VERSION : 'Upload a checklist'}
      footer={<Button grow title="Import" loading={form.formState.isSubmitting} onPress={save} />}
    >
      {previous && (
        <Notice
          tone="primary"
          message={`This replaces version ${previous.version}. Inspections already started keep their questions.`}
        />
      )}
      <CsvFileField control={form.control} name="document" onPick={onPick} />
      {isFileRefused ? (
        <BadRows problem={upload.error} fileName={upload.variables.document.name} />
      ) : (
        <FormError control={form.control} onRetry={save} />
      )}
      <TextField control={form.control} name="title" label="Title" {...form.leadsTo('sector')} />
      <TextField
        control={form.control}
        name="sector"
        label="Sector"
        hint="Optional. Inspectors can filter by it, such as Construction."
        onSubmitEditing={save}
      />
      <FileGuide />
    </Screen>
  );
}

export function ChecklistUploadScreen({ navigation, route }) {
  const replacesId = route.params?.replaces;
  const previous = useChecklist(replacesId);
  if (replacesId && !previous.data) {
    return (
      <Screen title={NEW_VERSION}>
        <QueryState query={previous} />
      </Screen>
    );
  }
  return <UploadForm key={replacesId} navigation={navigation} previous={previous.data} />;
}
