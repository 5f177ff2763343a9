import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import type { DatePickerProps } from '../services';

/**
 * Hermes caches the UTC offset, while the native picker follows a change of time zone. Noon is the
 * same calendar date in both while their offsets differ by less than 12 hours.
 */
function parseLocalNoon(date: string): Date {
  return parseISO(`${date}T12:00`);
}

export function PhoneDatePicker({
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const isDialog = Platform.OS === 'android';

  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      value={parseLocalNoon(value)}
      maximumDate={parseLocalNoon(maximumDate)}
      accentColor={colors.accentText}
      accessibilityLabel={accessibilityLabel}
      onDismiss={onDismiss}
      onValueChange={(_event, date) => {
        onChange(lightFormat(date, 'yyyy-MM-dd'));
        if (isDialog) {
          onDismiss();
        }
      }}
    />
  );
}
