import { REPORT_TEMPLATES } from '@toeboard/core/reports/templates.js';
import { useWatch } from 'react-hook-form';
import { EmailListField } from '../form/EmailListField.js';
import { Field } from '../form/Field.js';
import { FormField } from '../form/FormField.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { TemplateChips } from './TemplateChips.js';
import { FORMAT_OPTIONS } from './choices.js';

export function SendFields({ control }) {
  const template = useWatch({ control, name: 'template' });
  return (
    <>
      <EmailListField control={control} name="recipients" label="Recipients" />
      <FormField control={control} name="format" label="Format">
        {({ value, onChange }) => (
          <SegmentedControl
            label="Format"
            options={FORMAT_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <Field label="Template" hint={REPORT_TEMPLATES[template].description}>
        <TemplateChips control={control} wrap />
      </Field>
    </>
  );
}
