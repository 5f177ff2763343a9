import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { usePlatformServices } from '@/platform/PlatformServicesContext';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';

import { formatCalendarDate, getToday } from './calendarDate';

interface FinishDateFieldProps {
  /** YYYY-MM-DD. */
  date: string | null;
  error: string | undefined;
  onChange: (date: string | null) => void;
}

export function FinishDateField({ date, error, onChange }: FinishDateFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { DatePicker } = usePlatformServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getToday();
  const dateLabel = date ? formatCalendarDate(date) : 'Choose a date';

  function applyShortcut(value: string | null): void {
    setIsPickerOpen(false);
    onChange(value);
  }

  return (
    <View style={styles.container}>
      <Text variant="smallMedium" color="textSecondary">
        Finish date (optional)
      </Text>
      <View style={[styles.field, isPickerOpen && styles.open, Boolean(error) && styles.invalid]}>
        <Pressable
          role="button"
          aria-label={`Finish date, ${dateLabel}`}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={({ pressed }) => [styles.value, pressed && styles.pressed]}
        >
          <Calendar size={18} color={isPickerOpen ? colors.accentText : colors.textSecondary} />
          <Text color={date ? 'text' : 'textSecondary'} style={styles.date}>
            {dateLabel}
          </Text>
        </Pressable>
        {date ? (
          <IconButton
            icon={X}
            variant="ghost"
            accessibilityLabel="Remove finish date"
            onPress={() => applyShortcut(null)}
          />
        ) : (
          <Button label="Today" variant="ghost" onPress={() => applyShortcut(today)} />
        )}
      </View>
      {error && (
        <Text role="alert" aria-live="polite" variant="small" color="errorText">
          {error}
        </Text>
      )}
      {isPickerOpen && (
        <DatePicker
          accessibilityLabel="Finished on"
          value={date ?? today}
          maximumDate={today}
          onChange={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xxs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  open: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingLeft: spacing.lg,
  },
  date: { flex: 1 },
  pressed: { opacity: opacities.pressed },
}));
