import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDatePicker } from '../../src/device/native/AndroidDatePicker';
import { datesOf, dayOf } from '../../src/device/native/pickerDates';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  label: 'Date',
  value: '2027-03-28',
  min: '2027-03-28',
  max: '2027-10-31',
  language: 'fr',
  onPick: jest.fn(),
  onDismiss: jest.fn(),
} as const;

test("the first and last days are offered whole, in the phone's time zone", () => {
  expect(datesOf(props)).toEqual({
    value: new Date(2027, 2, 28, 12),
    minimumDate: new Date(2027, 2, 28),
    maximumDate: new Date(2027, 9, 31, 23, 59, 59, 999),
  });
  expect(dayOf(new Date(2027, 9, 31, 0, 0))).toBe('2027-10-31');
  expect(dayOf(new Date(2027, 9, 31, 23, 59))).toBe('2027-10-31');
});

test("Android's dialog opens once across renders, gives a day and closes with the field", () => {
  const { open, dismiss } = jest.mocked(DateTimePickerAndroid);
  const { rerender, unmount } = render(<AndroidDatePicker {...props} />);
  rerender(<AndroidDatePicker {...props} onDismiss={jest.fn()} />);
  expect(open).toHaveBeenCalledTimes(1);

  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
  open.mock.lastCall?.[0].onValueChange?.(event, new Date(2027, 3, 2));
  expect(props.onPick).toHaveBeenCalledWith('2027-04-02');

  unmount();
  expect(dismiss).toHaveBeenCalled();
});
