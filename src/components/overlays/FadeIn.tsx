import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, useAnimatedValue } from 'react-native';

const DURATION_MS = 150;

interface Props {
  onEnd: () => void;
  children: ReactNode;
}

/** Fills its parent, and fades `children` in on mount. */
export function FadeIn({ onEnd, children }: Props): ReactElement {
  const opacity = useAnimatedValue(0);
  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: DURATION_MS, useNativeDriver: true }).start(
      () => handleEnd(),
    );
  }, [opacity]);
  return <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>{children}</Animated.View>;
}
