import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dateIn, formatLongDate } from '@toeboard/core/dates.js';
import { parseISO } from 'date-fns/parseISO';
import { Platform, View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { layout } from '../../styles/layout.js';
import { Sheet } from '../modal/Sheet.js';
import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';
import { Row } from '../ui/Row.js';
import { FieldButton } from './FieldButton.js';

// The system's calendar deals in moments of the device's zone. Noon is on the same day whatever
// daylight saving does.
const noonOn = (date) => (date ? parseISO(`${date}T12:00`) : undefined);

/** Picks a calendar date. `value`, `min` and `max` are `YYYY-MM-DD`, or null. */
export function DateInput({ label, value, onChange, min, max, clearable, invalid }) {
  const sheet = useDisclosure();
  const calendar = {
    mode: 'date',
    value: noonOn(value) ?? new Date(),
    minimumDate: noonOn(min),
    maximumDate: noonOn(max),
    // iOS also reports each turn of its month and year wheels, so a change leaves the sheet open.
    onValueChange: (_event, moment) => onChange(dateIn(moment)),
  };
  const open = Platform.OS === 'android' ? () => DateTimePickerAndroid.open(calendar) : sheet.open;

  function takeShownDate() {
    sheet.close();
    onChange(dateIn(calendar.value));
  }

  return (
    <Row gap="xs">
      <View style={layout.fill}>
        <FieldButton
          label={label}
          text={value ? formatLongDate(value) : null}
          placeholder="Choose a date"
          icon="calendar-outline"
          invalid={invalid}
          onPress={open}
        />
      </View>
      {clearable && value && (
        <IconButton icon="close-circle" label={`Clear ${label}`} onPress={() => onChange(null)} />
      )}
      <Sheet
        visible={sheet.visible}
        title={label}
        onClose={sheet.close}
        footer={<Button title="Done" onPress={takeShownDate} />}
      >
        <DateTimePicker {...calendar} display="inline" />
      </Sheet>
    </Row>
  );
}
