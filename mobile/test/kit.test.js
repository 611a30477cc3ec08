import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TONES } from '@toeboard/core/brand/palette.js';
import { calendarDate, email } from '@toeboard/core/fields.js';
import { invalidField, Problem } from '@toeboard/core/problems.js';
import { Platform } from 'react-native';
import { z } from 'zod';
import { DateField } from '../components/form/DateField.js';
import { EmailListField } from '../components/form/EmailListField.js';
import { Sheet } from '../components/modal/Sheet.js';
import { Button } from '../components/ui/Button.js';
import { useZodForm } from '../hooks/useZodForm.js';
import { paywall, showPaywall } from '../services/paywall.js';
import { showErrorToast, showToast } from '../services/toast.js';
import { DARK_COLORS, LIGHT_COLORS } from '../styles/colors.js';

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  function luminance(name) {
    const [red, green, blue] = colors[name].match(/\w\w/g).map((hex) => {
      const share = parseInt(hex, 16) / 255;
      return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  }
  const contrast = (pair) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));

  test('keeps text at a contrast of 4.5 on every ground it stands on', () => {
    const pairs = TONES.flatMap((tone) => [
      ['onTone', tone],
      ...['text', 'muted', tone].flatMap((ink) =>
        ['page', 'card', `${tone}Tint`].map((ground) => [ink, ground]),
      ),
    ]);
    pairs.push(['text', 'selectedSegment']);
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });
});

describe('a form', () => {
  const schema = z.object({ recipients: z.array(email()), due: calendarDate() });

  function Form({ onSave }) {
    const { control, submit } = useZodForm(schema, { recipients: [], due: '2027-01-07' });
    return (
      <>
        <EmailListField control={control} name="recipients" label="Recipients" />
        <DateField control={control} name="due" label="Due" />
        <Button title="Save" onPress={submit(onSave)} />
      </>
    );
  }

  function openForm(onSave = jest.fn()) {
    render(<Form onSave={onSave} />);
    return async function expectSaved(values) {
      fireEvent.press(screen.getByText('Save'));
      await waitFor(() => expect(onSave).toHaveBeenCalledWith(expect.objectContaining(values)));
    };
  }

  test('takes pasted addresses, and one that is still being typed', async () => {
    const expectSaved = openForm();
    fireEvent.changeText(
      screen.getByPlaceholderText('name@company.com'),
      'a@example.com; b@example.com, c@example.com',
    );
    fireEvent.press(screen.getByLabelText('Remove b@example.com'));
    await expectSaved({ recipients: ['a@example.com', 'c@example.com'] });
  });

  test('says when one address of a list is not valid', async () => {
    openForm();
    fireEvent.changeText(screen.getByPlaceholderText('name@company.com'), 'a@example.com nobody');
    fireEvent.press(screen.getByText('Save'));
    expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
  });

  test('shows the server’s refusal of a field beside it', async () => {
    openForm(() => Promise.reject(invalidField('due', 'Choose a later date')));
    fireEvent.press(screen.getByText('Save'));
    expect(await screen.findByText('Choose a later date')).toBeOnTheScreen();
  });

  test.each(['00:15', '23:45'])('keeps the date that was picked at %s', async (time) => {
    const moment = new Date(`2027-03-14T${time}`);
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, moment));
    const expectSaved = openForm();

    fireEvent.press(screen.getByLabelText('Due: January 7, 2027'));
    if (Platform.OS === 'ios') {
      fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, moment);
      fireEvent.press(screen.getByText('Done'));
    }

    expect(screen.getByText('March 14, 2027')).toBeOnTheScreen();
    await expectSaved({ due: '2027-03-14' });
  });
});

describe('an open sheet', () => {
  const openSheet = () => render(<Sheet visible title="Move the date" onClose={jest.fn()} />);

  test('shows the error of a toast that it covers', () => {
    openSheet();
    act(() => showErrorToast(new Error('The device is full.')));
    act(() => showToast('Backed up'));
    expect(screen.getByText('The device is full.')).toBeOnTheScreen();
    expect(screen.queryByText('Backed up')).toBeNull();
  });

  test('steps aside for the paywall, and comes back', () => {
    openSheet();
    act(() => {
      showPaywall(new Problem('limit_reached'));
    });
    expect(screen.queryByText('Move the date')).toBeNull();

    act(() => paywall.getState().close(false));
    expect(screen.getByText('Move the date')).toBeOnTheScreen();
  });
});
