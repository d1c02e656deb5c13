import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, StyleSheet, useAnimatedValue } from 'react-native';

const DURATION_MS = 150;

/** Fills its parent, and fades `children` in on mount. */
export function FadeIn({ children }: PropsWithChildren): ReactElement {
  const opacity = useAnimatedValue(0);
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: DURATION_MS, useNativeDriver: true }).start();
  }, [opacity]);
  return <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>{children}</Animated.View>;
}
