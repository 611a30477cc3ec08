import { KEYBOARDS } from '../../constants/keyboards.js';
import { FormField } from './FormField.js';
import { Input } from './Input.js';

/** @param {{ kind?: keyof typeof KEYBOARDS }} props Any others go to the text box. */
export function TextField({ control, name, label, hint, kind, onChangeText, ...props }) {
  return (
    <FormField control={control} name={name} label={label} hint={hint}>
      {({ ref, value, onChange, onBlur }, invalid) => (
        <Input
          ref={ref}
          aria-label={label}
          invalid={invalid}
          value={value ?? ''}
          onBlur={onBlur}
          onChangeText={(text) => {
            onChange(text);
            onChangeText?.(text);
          }}
          {...KEYBOARDS[kind]}
          {...props}
        />
      )}
    </FormField>
  );
}
