import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '@/platform/services';

const INPUT_STYLE: CSSProperties = {
  height: 52,
  padding: '0 16px',
  border: '1px solid GrayText',
  borderRadius: 12,
  font: '15px Geist-Regular',
  colorScheme: 'light dark',
};

export function BrowserDatePicker({
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={value}
      min="1900-01-01"
      max={maximumDate}
      required
      style={INPUT_STYLE}
      onChange={({ target }) => {
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
    />
  );
}
