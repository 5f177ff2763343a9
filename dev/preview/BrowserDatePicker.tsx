import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '@/platform/services';
import { useTheme } from '@/theme/ThemeProvider';

const INPUT_STYLE: CSSProperties = {
  height: 52,
  padding: '0 16px',
  border: '1px solid',
  borderRadius: 12,
  font: '15px Geist-Regular',
};

export function BrowserDatePicker({
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  const { scheme, colors } = useTheme();

  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={value}
      min="1900-01-01"
      max={maximumDate}
      required
      style={{
        ...INPUT_STYLE,
        colorScheme: scheme,
        color: colors.text,
        background: colors.field,
        borderColor: colors.border,
      }}
      onChange={({ target }) => {
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
    />
  );
}
