import { useFieldStyles } from '../../styles/fields.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { FieldIcon } from './FieldIcon.js';

/** Looks like a field, shows `text` or else `placeholder`, and opens a chooser. */
export function FieldButton({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  invalid,
  ...props
}) {
  const field = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      {...props}
      style={[field.box, invalid && field.invalid]}
    >
      <Text style={[field.text, field.beforeEndSlot, !text && field.placeholder]}>
        {text ?? placeholder}
      </Text>
      <FieldIcon name={icon} />
    </Touchable>
  );
}
