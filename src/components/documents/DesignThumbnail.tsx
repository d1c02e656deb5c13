import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import { DESIGN_TABLE } from '../../domain/documents/designs';
import { CARD_SHADOW } from '../../styles/metrics';
import type { Design } from '../../types/documentSettings.types';
import type { BlockStyle, Rule } from '../../types/layout.types';

interface Props {
  design: Design;
}

const SCALE = 0.2;
const SECTIONS = [1, 2, 3, 4, 5];
const LINE_LENGTHS = ['100%', '92%', '64%'] as const;

function stroke({ size, leading, colour, centred }: BlockStyle, width: DimensionValue): ViewStyle {
  const height = size * SCALE * 0.7;
  return {
    width,
    height,
    marginVertical: (leading * SCALE - height) / 2,
    alignSelf: centred ? 'center' : 'flex-start',
    backgroundColor: colour,
  };
}

function ruled(rule: Rule | undefined): ViewStyle | undefined {
  return (
    rule && { paddingBottom: rule.gap * SCALE, borderBottomWidth: 1, borderColor: rule.colour }
  );
}

/** A sketch of the design, drawn from its own row of the table. */
export function DesignThumbnail({ design }: Props): ReactElement {
  const { styles: type, letterheadRule, headingRule, headingBand } = DESIGN_TABLE[design];
  return (
    <View aria-hidden style={styles.sheet}>
      <View style={styles.column}>
        <View style={ruled(letterheadRule)}>
          <View style={stroke(type.name, '58%')} />
          <View style={[stroke(type.contact, '76%'), styles.faint]} />
        </View>
        {SECTIONS.map((key) => (
          <View key={key} style={{ marginTop: type.heading.before * SCALE }}>
            <View style={[ruled(headingRule), { backgroundColor: headingBand }]}>
              <View style={stroke(type.heading, '32%')} />
            </View>
            {LINE_LENGTHS.map((length) => (
              <View key={length} style={[stroke(type.text, length), styles.faint]} />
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
  faint: { opacity: 0.25 },
});
