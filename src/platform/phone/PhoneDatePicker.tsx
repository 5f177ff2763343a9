import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import type { DatePickerProps } from '../services';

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
      value={parseISO(value)}
      maximumDate={parseISO(maximumDate)}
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
