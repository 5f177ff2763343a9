import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTimedValue } from '../useTimedValue';

/** Stays transparent until `url` has loaded, so a failed load leaves the placeholder visible. */
export function CoverImage({ url }: { url: string }): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  const opacity = useTimedValue(isLoaded ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View testID="cover-image-layer" style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Image
        testID="cover-image"
        source={{ uri: url }}
        resizeMode="cover"
        fadeDuration={0}
        onLoad={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
