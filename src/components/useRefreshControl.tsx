import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

/** The spinner shows only after a pull, not during background refetches. */
export function useRefreshControl(
  refresh: () => Promise<unknown>,
  topOffset?: number,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
      progressViewOffset={topOffset}
      tintColor={colors.textSecondary}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.raised}
    />
  );
}
