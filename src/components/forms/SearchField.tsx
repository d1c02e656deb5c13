import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { maxFontScale, radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { IconButton } from '../controls/IconButton';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** A flat search bar. Paper's own puts two idle buttons in the keyboard's way. */
export function SearchField({ label, value, onChangeText, style }: Props): ReactElement {
  const { colors, fonts } = useTheme();
  return (
    <View style={[styles.bar, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={maxFontScale.control}
        enterKeyHint="search"
        style={[
          styles.input,
          {
            backgroundColor: colors.elevation.level2,
            color: colors.onSurface,
            fontFamily: fonts.bodyLarge.fontFamily,
          },
        ]}
      />
      <View style={styles.glass}>
        <Icon source="magnify" size={24} color={colors.onSurfaceVariant} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingHorizontal: TOUCH_TARGET + space.xs,
    borderRadius: radius.pill,
    fontSize: 16,
  },
  glass: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
});
