import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { DESIGN_TABLE } from '../../domain/documents/designs';
import { arrange } from '../../styles/arrange';
import { maxFontScale, radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { DESIGNS, type Design } from '../../types/documentSettings.types';
import { DesignThumbnail } from '../documents/DesignThumbnail';
import { Muted } from '../display/Muted';
import { Touchable } from '../controls/Touchable';

interface Props {
  value: Design;
  onChange: (design: Design) => void;
}

/** The designs as pictures, for where there is no preview yet. */
export function DesignPicker({ value, onChange }: Props): ReactElement {
  const palette = usePalette();
  const chosenLook = { borderColor: palette.primary, backgroundColor: palette.tones.primary.tint };
  return (
    <View style={arrange.tight}>
      <View role="radiogroup" aria-label="Design" style={arrange.row}>
        {DESIGNS.map((design) => (
          <Touchable
            key={design}
            role="radio"
            aria-checked={design === value}
            onPress={() => onChange(design)}
            style={[
              styles.option,
              design === value ? chosenLook : { borderColor: palette.outlineVariant },
            ]}
          >
            <DesignThumbnail design={design} />
            <View style={styles.name}>
              {design === value && <Icon source="check" size={16} color={palette.primary} />}
              <Text variant="labelLarge" maxFontSizeMultiplier={maxFontScale.bar}>
                {DESIGN_TABLE[design].label}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
      <Muted variant="bodySmall" style={styles.description}>
        {DESIGN_TABLE[value].description}
      </Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  description: { paddingHorizontal: space.lg },
});
