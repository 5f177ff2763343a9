import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { spacing } from '@/theme/tokens';

const MIN_KEYBOARD_HEIGHT = 150;

interface FormLayoutProps {
  intro: ReactNode;
  /** Height of whatever floats over the top of the scroll view. */
  overlayHeight?: number;
  children: ReactNode;
}

/**
 * Scrolls `intro` away while the keyboard is open. The platforms reveal only the focused field,
 * and would leave the submit button under the keyboard.
 */
export function FormLayout({ intro, overlayHeight = 0, children }: FormLayoutProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const frame = useSafeAreaFrame();
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
  const [formY, setFormY] = useState(0);

  useEffect(() => {
    if (isKeyboardOpen) scrollViewRef.current?.scrollTo({ y: formY - overlayHeight - spacing.sm });
  }, [isKeyboardOpen, formY, overlayHeight]);

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      // Keyboard events precede this resize, when the content cannot scroll far enough yet.
      onLayout={({ nativeEvent: { layout } }) =>
        setIsKeyboardOpen(frame.height - layout.y - layout.height > MIN_KEYBOARD_HEIGHT)
      }
    >
      {intro}
      <View onLayout={({ nativeEvent }) => setFormY(nativeEvent.layout.y)} style={styles.form}>
        {children}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
