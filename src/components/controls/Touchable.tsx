import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../styles/theme';
import { getKeyboardProps } from './keyHandling';

interface Props extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  'aria-current'?: boolean | 'page';
}

/** Delays the pressed state, so that a row does not flash when a touch on it starts a scroll. */
const PRESS_DELAY_MS = 60;

/** A pressable that handles the keys of its `role` and shows its hovered and pressed states. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  children,
  ...pressable
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role={role}
      // iOS and Android ignore `aria-current`.
      accessibilityState={pressable['aria-current'] ? { selected: true } : undefined}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={() => onPress()}
      style={[styles.clip, style]}
      {...(pressable.disabled ? {} : getKeyboardProps(role, onPress))}
      {...pressable}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && (
            <View
              style={[
                styles.stateLayer,
                pressed && styles.pressed,
                { backgroundColor: palette.onSurface },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', outlineOffset: -2 },
  stateLayer: { position: 'absolute', inset: 0, opacity: 0.04, pointerEvents: 'none' },
  pressed: { opacity: 0.12 },
});
