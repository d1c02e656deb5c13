import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../../styles/metrics';
import { THEMES } from '../../styles/theme';
import { Glyph } from './Glyph';

interface Props {
  large?: boolean;
  markOnly?: boolean;
}

// The app icon as paths: the website could not load an image file while offline.
const BACK_SHEET_PATH =
  'M9.12 4.5H15.6a2.94 2.94 0 0 1 2.94 2.94v8.64a.54 .54 0 0 1-1.08 0V7.44' +
  'a1.86 1.86 0 0 0-1.86-1.86H9.12a.54 .54 0 0 1 0-1.08z';
const FRONT_SHEET_PATH =
  'M7.44 6.72h7.2a1.68 1.68 0 0 1 1.68 1.68v9.36a1.68 1.68 0 0 1-1.68 1.68h-7.2' +
  'a1.68 1.68 0 0 1-1.68-1.68V8.4a1.68 1.68 0 0 1 1.68-1.68z' +
  'M8.01 13.71l1.8 1.8a.72 .72 0 0 0 1.06-.05l3.24-3.84a.72 .72 0 0 0-1.1-.92' +
  'l-2.73 3.24-1.25-1.25a.72 .72 0 0 0-1.02 1.02z';

/** The mark has the app icon's colours in both themes. */
const MARK_COLORS = THEMES.light.colors;

export function Brand({ large, markOnly }: Props): ReactElement {
  const glyphProps = { size: large ? 48 : 32, color: MARK_COLORS.onPrimary };
  return (
    <View style={styles.brand}>
      <View style={[styles.mark, { borderRadius: glyphProps.size / 4 }]}>
        <View style={styles.backSheet}>
          <Glyph path={BACK_SHEET_PATH} {...glyphProps} />
        </View>
        <Glyph path={FRONT_SHEET_PATH} {...glyphProps} />
      </View>
      {!markOnly && <Text variant={large ? 'headlineMedium' : 'titleLarge'}>Meritfolio</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mark: { backgroundColor: MARK_COLORS.primary },
  backSheet: { position: 'absolute', opacity: 0.6 },
});
