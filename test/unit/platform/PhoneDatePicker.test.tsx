import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PhoneDatePicker } from '@/platform/phone/PhoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const onChange = jest.fn();
const onDismiss = jest.fn();

beforeEach(() => {
  render(
    <PhoneDatePicker
      value="2026-03-08"
      maximumDate="2026-03-31"
      accessibilityLabel="Finish date"
      onChange={onChange}
      onDismiss={onDismiss}
    />,
  );
});

test('opens on local noon of the calendar date', () => {
  expect(screen.getByLabelText('Finish date')).toHaveProp('value', new Date(2026, 2, 8, 12));
});

test('reports the local calendar date of the choice', () => {
  fireEvent(screen.getByLabelText('Finish date'), 'valueChange', {}, new Date(2026, 2, 1, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2026-03-01');
});

test('is dismissed after a choice on Android only', () => {
  fireEvent(screen.getByLabelText('Finish date'), 'valueChange', {}, new Date(2026, 2, 1));

  expect(onDismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
