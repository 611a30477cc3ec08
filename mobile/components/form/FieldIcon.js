import { View } from 'react-native';
import { useFieldStyles } from '../../styles/fields.js';
import { Icon } from '../ui/Icon.js';

/** An icon inside a field's box. Taps go through it to the field. */
export function FieldIcon({ name, atStart }) {
  const field = useFieldStyles();
  return (
    <View style={[atStart ? field.startSlot : field.endSlot, field.inert]}>
      <Icon name={name} size={20} />
    </View>
  );
}
