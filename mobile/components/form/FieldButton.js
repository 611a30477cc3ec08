import { useFieldStyles } from '../../styles/fields.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { FieldIcon } from './FieldIcon.js';

/** Looks like a field, shows its value as `text`, and opens something that chooses it. */
export function FieldButton({ label, text, icon = 'chevron-down', invalid, ...props }) {
  const field = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      {...props}
      style={[field.box, invalid && field.invalid]}
    >
      <Text style={[field.text, field.beforeEndSlot]}>{text}</Text>
      <FieldIcon name={icon} />
    </Touchable>
  );
}
