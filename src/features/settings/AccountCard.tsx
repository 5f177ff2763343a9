import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/api/generated/schema';
import { Card } from '@/components/Card';
import { Cover, COVER_HEIGHT_RATIO } from '@/components/cover/Cover';
import { Gradient } from '@/components/Gradient';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { formatCount } from '@/lib/formatCount';
import { useLibraryList } from '@/offline/useLibrary';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

const COVER_WIDTH = 56;

export function AccountCard({ profile }: { profile: Profile }): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const history = useLibraryList('history');
  const [latest, previous] = history;

  return (
    <Card accessible style={[styles.card, !hasLargeText && styles.row]}>
      <Gradient color={colors.accent} opacity={0.25} direction="right" />
      <View style={styles.artwork}>
        {previous && (
          <View style={styles.backCover}>
            <Cover book={previous.book} width={COVER_WIDTH} />
          </View>
        )}
        <View style={latest && styles.frontCover}>
          {latest ? <Cover book={latest.book} width={COVER_WIDTH} hasShadow /> : <Logo size={56} />}
        </View>
      </View>
      <View style={styles.text}>
        <Text
          variant="button"
          numberOfLines={hasLargeText ? 3 : 1}
          ellipsizeMode="middle"
          adjustsFontSizeToFit
          maxFontSizeMultiplier={fontScaleLimits.compact}
          minimumFontScale={0.8}
        >
          {profile.email}
        </Text>
        <Text variant="small" color="textSecondary">
          Joined {format(profile.created_at, 'MMMM yyyy')}
        </Text>
        {latest && (
          <Text variant="badge" color="accentText">
            {formatCount(history.length, 'book')} read
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  artwork: {
    justifyContent: 'center',
    width: COVER_WIDTH + spacing.lg,
    height: COVER_WIDTH * COVER_HEIGHT_RATIO,
  },
  backCover: { position: 'absolute', right: 0, transform: [{ rotate: '8deg' }, { scale: 0.92 }] },
  frontCover: { alignSelf: 'flex-start', transform: [{ rotate: '-4deg' }] },
  text: { flexShrink: 1, gap: spacing.xs },
});
