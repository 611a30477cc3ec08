import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useFieldStyles } from '../../styles/fields.js';
import { themedStyles, useTheme } from '../../styles/theme.js';
import { Sheet } from '../modal/Sheet.js';
import { Button } from '../ui/Button.js';
import { FieldButton } from './FieldButton.js';
import { FieldIcon } from './FieldIcon.js';

// The picker holds strings only, so a choice is found by its place and keeps its own type.
function Choices({ label, choices, chosen, onChange, ...props }) {
  return (
    <Picker
      {...props}
      aria-label={label}
      selectedValue={String(chosen.value)}
      onValueChange={(_text, index) => onChange(choices[index].value)}
    >
      {choices.map((choice) => (
        <Picker.Item key={String(choice.value)} label={choice.label} value={String(choice.value)} />
      ))}
    </Picker>
  );
}

function BrowserSelect({ invalid, ...props }) {
  const field = useFieldStyles();
  const styles = useStyles();
  return (
    <View>
      <Choices
        {...props}
        aria-invalid={invalid}
        style={[
          field.box,
          field.text,
          field.beforeEndSlot,
          styles.select,
          props.chosen.value === null && field.placeholder,
          invalid && field.invalid,
        ]}
      />
      <FieldIcon name="chevron-down" />
    </View>
  );
}

function AndroidSpinner({ invalid, ...props }) {
  const field = useFieldStyles();
  const styles = useStyles();
  const colors = useTheme();
  return (
    <View style={[field.box, invalid && field.invalid]}>
      <Choices
        {...props}
        accessibilityLabel={props.label}
        prompt={props.label}
        dropdownIconColor={colors.muted}
        style={props.chosen.value === null ? field.placeholder : styles.ink}
      />
    </View>
  );
}

function IosWheel({ invalid, ...props }) {
  const styles = useStyles();
  const { visible, open, close } = useDisclosure();
  return (
    <>
      <FieldButton
        label={props.label}
        text={props.chosen.value === null ? null : props.chosen.label}
        placeholder={props.chosen.label}
        invalid={invalid}
        onPress={open}
      />
      <Sheet
        visible={visible}
        title={props.label}
        scroll={false}
        onClose={close}
        footer={<Button title="Done" onPress={close} />}
      >
        <Choices {...props} itemStyle={styles.ink} />
      </Sheet>
    </>
  );
}

const SystemPicker = Platform.select({
  ios: IosWheel,
  android: AndroidSpinner,
  web: BrowserSelect,
});

/** The system's own single choice. `placeholder` names a first choice, whose value is null. */
export function PickerInput({ options, value, placeholder, ...props }) {
  const none = { value: null, label: placeholder ?? 'Choose…' };
  const chosen = options.find((option) => option.value === value) ?? none;
  const choices = placeholder || chosen === none ? [none, ...options] : options;
  return <SystemPicker {...props} choices={choices} chosen={chosen} />;
}

const useStyles = themedStyles((colors) => ({
  select: { appearance: 'none', width: '100%', textOverflow: 'ellipsis', cursor: 'pointer' },
  ink: { color: colors.text },
}));
