import { useDisclosure } from '../../hooks/useDisclosure.js';
import { ChoiceSheet } from '../modal/ChoiceSheet.js';
import { FieldButton } from './FieldButton.js';
import { FormField } from './FormField.js';

/** One of many `options`, chosen in a sheet. `shown` narrows those that the sheet offers. */
export function ChoiceField({
  control,
  name,
  label,
  hint,
  prompt,
  options,
  shown = options,
  ...sheetProps
}) {
  const sheet = useDisclosure();
  return (
    <FormField control={control} name={name} label={label} hint={hint}>
      {({ ref, value, onChange }, invalid) => (
        <>
          <FieldButton
            ref={ref}
            label={label}
            text={options.find((option) => option.value === value)?.label}
            placeholder={prompt}
            invalid={invalid}
            onPress={sheet.open}
          />
          <ChoiceSheet
            {...sheetProps}
            visible={sheet.visible}
            title={prompt}
            options={shown}
            value={value}
            onChange={onChange}
            onClose={sheet.close}
          />
        </>
      )}
    </FormField>
  );
}
