import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { radii, sizes } from '@/theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
