import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { afterPromises, isAndroid } from './nativeModule';

jest.unmock('@react-native-community/datetimepicker');
jest.mock('../../src/contexts/ServicesContext', () => ({
  useTexts: () => require('../../src/locales').textsFor('en'),
  useToday: () => '2026-03-11',
}));

let dialog;
NativeModules.RNCDatePicker = {
  open: (options) => new Promise((close) => (dialog = { options, close })),
};
Object.assign(NativeModules, { RNCTimePicker: {}, RNCMaterialDatePicker: {}, RNCMaterialTimePicker: {} });

const { DatePicker } = require('../../src/components/DatePicker');

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function closeDialog(result) {
  dialog.close(result);
  return act(afterPromises);
}

const androidCalendar = {
  options: () => dialog.options,
  choose: (timestamp) => closeDialog({ action: 'dateSetAction', timestamp, utcOffset: 420 }),
  cancel: () => closeDialog({ action: 'dismissedAction' }),
};

const iosView = () => screen.UNSAFE_getByType('RNDateTimePicker');
const iosCalendar = {
  options: () => ({ ...iosView().props, value: iosView().props.date }),
  choose(timestamp) {
    act(() => iosView().props.onChange({ nativeEvent: { timestamp, utcOffset: 0 } }));
    press('Done');
  },
  cancel: () => press('Cancel'),
};

const calendar = isAndroid ? androidCalendar : iosCalendar;
const onChange = jest.fn();

beforeEach(() => {
  onChange.mockClear();
  render(<DatePicker label="Draw date" min="2026-03-01" max="2026-03-11" onChange={onChange} />);
  press('Draw date');
});

test('opens on today, between Vietnam’s first and last days', () => {
  expect(calendar.options()).toMatchObject({
    timeZoneName: 'Asia/Ho_Chi_Minh',
    value: Date.parse('2026-03-11T12:00+07:00'),
    minimumDate: Date.parse('2026-03-01T00:00+07:00'),
    maximumDate: Date.parse('2026-03-11T23:59+07:00'),
  });
});

test('gives the day that it is in Vietnam', async () => {
  await calendar.choose(Date.parse('2026-03-03T17:30Z'));
  expect(onChange.mock.calls).toEqual([['2026-03-04']]);
});

test('gives no day when cancelled', async () => {
  await calendar.cancel();
  expect(onChange).not.toHaveBeenCalled();
});
