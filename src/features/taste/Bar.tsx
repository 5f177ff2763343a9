import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/tokens';

const BAR_HEIGHT = 8;

export function Bar({ fraction, color }: { fraction: number; color: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {fraction > 0 && (
        <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
}));
