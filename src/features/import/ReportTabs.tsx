import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ImportReport } from '@/api/generated/schema';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { formatNumber } from '@/lib/formatCount';
import { createStyles } from '@/theme/createStyles';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

import { REPORT_SECTIONS, SECTION_NAMES, type SectionName } from './reportSections';

const FITTED_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: fontScaleLimits.compact,
};

interface ReportTabsProps {
  report: ImportReport;
  value: SectionName;
  onChange: (name: SectionName) => void;
}

export function ReportTabs({ report, value, onChange }: ReportTabsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Rows in this file" style={styles.tabs}>
      {SECTION_NAMES.map((name) => {
        const { label, icon, tone } = REPORT_SECTIONS[name];
        const rowCount = formatNumber(report[name].length);
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={`${label} ${rowCount}`}
            aria-selected={name === value}
            onPress={() => onChange(name)}
            style={({ pressed }) => [
              styles.tab,
              name === value && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <IconTile icon={icon} tone={tone} />
            <View style={styles.text}>
              <Text variant="title" {...FITTED_TEXT_PROPS}>
                {rowCount}
              </Text>
              <Text variant="small" color="textSecondary" {...FITTED_TEXT_PROPS}>
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tab: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
  selected: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  pressed: { opacity: opacities.pressed },
}));
