import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { androidDatePicker, iosDatePicker } from '../date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const OPTIONS = { date: '2026-11-05', maxDate: '2027-01-08' };

// Each returns the props that the library received.

function openAndroidPicker(onChange) {
  androidDatePicker.openDialog(OPTIONS, onChange);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function openIosPicker(onChange) {
  render(<iosDatePicker.Calendar {...OPTIONS} onChange={onChange} />);
  return DateTimePicker.mock.lastCall[0];
}

describe.each([
  ['Android', openAndroidPicker],
  ['iOS', openIosPicker],
])('on %s', (_platform, openPicker) => {
  it('passes the dates as local midnight', () => {
    expect(openPicker(jest.fn())).toMatchObject({
      value: new Date(2026, 10, 5),
      maximumDate: new Date(2027, 0, 8),
    });
  });

  it('reports the local date, not the UTC date', () => {
    const onChange = jest.fn();
    openPicker(onChange).onValueChange({}, new Date(2026, 11, 1, 0, 30));
    expect(onChange).toHaveBeenCalledWith('2026-12-01');
  });
});
