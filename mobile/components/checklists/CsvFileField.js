import { pickDocument } from '../../services/documents.js';
import { showErrorToast } from '../../services/toast.js';
import { FieldButton } from '../form/FieldButton.js';
import { FormField } from '../form/FormField.js';

const LABEL = 'CSV file';

/** Its value is what `pickDocument` gives. */
export function CsvFileField({ control, name, onPick }) {
  async function pick(onChange) {
    const document = await pickDocument('csv');
    if (!document) return;
    onChange(document);
    onPick(document);
  }

  return (
    <FormField control={control} name={name} label={LABEL}>
      {({ ref, value, onChange }, invalid) => (
        <FieldButton
          ref={ref}
          label={LABEL}
          text={value?.name}
          placeholder="Choose a file"
          icon="document-attach-outline"
          invalid={invalid}
          onPress={() => pick(onChange).catch(showErrorToast)}
        />
      )}
    </FormField>
  );
}
