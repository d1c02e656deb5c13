import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import { DESIGN_TABLE } from '../../domain/documents/designs';
import { CARD_SHADOW } from '../../styles/metrics';
import type { Design } from '../../types/documentSettings.types';
import type { BlockStyle } from '../../types/layout.types';

interface Props {
  design: Design;
}

const SCALE = 0.2;
const SECTIONS = [1, 2, 3, 4, 5];
const LINE_LENGTHS = ['100%', '92%', '64%'] as const;

function getStrokeStyle(
  { size, leading, color, centred }: BlockStyle,
  width: DimensionValue,
): ViewStyle {
  const height = size * SCALE * 0.7;
  return {
    width,
    height,
    marginVertical: (leading * SCALE - height) / 2,
    alignSelf: centred ? 'center' : 'flex-start',
    backgroundColor: color,
  };
}

/** A sketch of the design, drawn from its own row of the table. */
export function DesignThumbnail({ design }: Props): ReactElement {
  const { createSpec, accentColor } = DESIGN_TABLE[design];
  const { styles: type, headingRule, headingBand } = createSpec(accentColor);
  return (
    <View aria-hidden style={styles.sheet}>
      <View style={styles.column}>
        <View style={getStrokeStyle(type.name, '58%')} />
        <View style={[getStrokeStyle(type.contact, '76%'), styles.faint]} />
        {SECTIONS.map((key) => (
          <View key={key} style={{ marginTop: type.heading.before * SCALE }}>
            <View style={{ backgroundColor: headingBand?.color }}>
              {headingRule && (
                <View
                  style={[
                    headingRule.isInline ? styles.inlineRule : styles.rule,
                    { backgroundColor: headingRule.color },
                  ]}
                />
              )}
              <View style={getStrokeStyle(type.heading, '32%')} />
            </View>
            {LINE_LENGTHS.map((length) => (
              <View key={length} style={[getStrokeStyle(type.text, length), styles.faint]} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: 56,
    height: 76,
    padding: 6,
    borderRadius: 2,
    backgroundColor: 'white',
    boxShadow: CARD_SHADOW,
  },
  column: { flex: 1, overflow: 'hidden' },
  rule: { position: 'absolute', left: 0, right: 0, bottom: -0.5, height: 0.5 },
  inlineRule: { position: 'absolute', left: '38%', right: 0, top: 1, height: 1 },
  faint: { opacity: 0.25 },
});
