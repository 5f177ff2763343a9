import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';

interface ScreenProps {
  /** `Header` and `NavigationBar` apply the top inset themselves. Set this when there is neither. */
  hasTopInset?: boolean;
  children: ReactNode;
}

export function Screen({ hasTopInset = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: hasTopInset ? top : 0, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
