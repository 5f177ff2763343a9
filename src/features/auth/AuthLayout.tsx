import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { NAVIGATION_BAR_HEIGHT, NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useHeaderCollapse } from '@/components/useHeaderCollapse';
import { spacing } from '@/theme/tokens';

import { AuthHero } from './AuthHero';
import { StatusBarScrim } from './StatusBarScrim';

const MIN_KEYBOARD_HEIGHT = 150;

interface AuthLayoutProps {
  title: string;
  message: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/**
 * A form below the wall of covers. An open keyboard scrolls the form to the top: the platforms
 * reveal only the focused field, and would leave the submit button covered.
 */
export function AuthLayout({ title, message, onBack, children }: AuthLayoutProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const frame = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const { isCollapsed, onScroll } = useHeaderCollapse();
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
  const [formY, setFormY] = useState(0);
  const overlayHeight = top + (onBack ? NAVIGATION_BAR_HEIGHT : 0);

  useEffect(() => {
    if (isKeyboardOpen) scrollViewRef.current?.scrollTo({ y: formY - overlayHeight - spacing.lg });
  }, [isKeyboardOpen, formY, overlayHeight]);

  return (
    <Screen>
      {onBack && <NavigationBar isOverlay isCollapsed={isCollapsed} onBack={onBack} />}
      <ScreenScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        onScroll={onScroll}
        // Keyboard events precede this resize, when the content cannot scroll far enough yet.
        onLayout={({ nativeEvent }) =>
          setIsKeyboardOpen(frame.height - nativeEvent.layout.height > MIN_KEYBOARD_HEIGHT)
        }
      >
        <AuthHero title={title} message={message} />
        <View onLayout={({ nativeEvent }) => setFormY(nativeEvent.layout.y)} style={styles.form}>
          {children}
        </View>
      </ScreenScrollView>
      <StatusBarScrim />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: 0 },
  form: { gap: spacing.sm },
});
