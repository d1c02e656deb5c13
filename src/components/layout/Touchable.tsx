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
}

/** Anything tappable: it has a role, answers the keys of that role, and shows hover and press. */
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
                styles.veil,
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
  veil: { position: 'absolute', inset: 0, opacity: 0.04, pointerEvents: 'none' },
  pressed: { opacity: 0.12 },
});
