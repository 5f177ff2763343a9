import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';

export function PlanComparison(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.plans}>
      <Card accessible style={styles.plan}>
        <Text variant="label" color="textSecondary">
          Free
        </Text>
        <Text variant="heading">3 sets a day</Text>
        <Text variant="small" color="textSecondary">
          in each category
        </Text>
      </Card>
      <Card accessible style={[styles.plan, styles.premium]}>
        <Text variant="label" color="accentText">
          Premium
        </Text>
        <Text variant="heading">Unlimited</Text>
        <Text variant="small" color="textSecondary">
          on every device
        </Text>
        <InfinityIcon size={sizes.icon} color={colors.accentText} style={styles.icon} />
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  plan: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  premium: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  icon: { position: 'absolute', top: spacing.sm, right: spacing.md },
}));
