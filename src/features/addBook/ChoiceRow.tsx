import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import type { Segment } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

interface ChoiceRowProps<Value extends string> {
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <Text variant="smallMedium" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, maxWidth: '100%' },
  label: { minWidth: 64 },
});
