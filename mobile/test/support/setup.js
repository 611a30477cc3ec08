import { format } from 'node:util';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// react-query keeps unused data for five minutes, which Jest should not wait out.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

// The system's calendar is a native module. A test answers for it through `open` or its props.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Nothing is laid out here, so a list is told that it is as large as a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const phone = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: phone,
    measureFirstChildLayout: phone,
    measureItemLayout: () => ({ ...phone(), height: 100 }),
  };
});

configure({ asyncUtilTimeout: 15_000 });

const complaints = [];

beforeEach(() => {
  // The whole app runs, and its database and sync update it in their own time, outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});

afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
});
