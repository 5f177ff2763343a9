// Reanimated's setUpTests() registers this matcher, but its entry point does not export the type.
declare namespace jest {
  interface Matchers<R> {
    toHaveAnimatedStyle(style: Record<string, unknown>): R;
  }
}
