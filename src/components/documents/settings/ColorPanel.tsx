import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { getReadableColor } from '@/domain/documents/colors';
import { ACCENT_COLORS, getAccentColor } from '@/domain/documents/designs';
import { getColorName } from '@/domain/documents/settingLabels';
import { arrange } from '@/styles/arrange';
import { radius, TOUCH_TARGET } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { Button } from '../../controls/Button';
import { Touchable } from '../../controls/Touchable';
import { Muted } from '../../display/Muted';
import { CustomColorDialog } from './CustomColorDialog';
import type { SettingsPanelProps } from './settingsPanel.types';

export function ColorPanel({ snapshot, onChange, disabled }: SettingsPanelProps): ReactElement {
  const borderColor = usePalette().outline;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const selectedColor = getAccentColor(snapshot.settings);
  const isDarkened = getReadableColor(selectedColor) !== selectedColor;
  return (
    <View>
      <View role="radiogroup" aria-label="Accent colour" style={styles.swatches}>
        {Object.entries(ACCENT_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === selectedColor}
            disabled={disabled}
            onPress={() => onChange({ accentColor: color })}
            style={[styles.target, disabled && styles.disabled]}
          >
            <View style={[styles.swatch, { backgroundColor: color, borderColor }]}>
              {color === selectedColor && <Icon source="check" size={20} color="white" />}
            </View>
          </Touchable>
        ))}
      </View>
      <View style={arrange.row}>
        <Muted style={arrange.fill}>
          {getColorName(selectedColor)}
          {isDarkened && ', darkened so that it stays readable'}
        </Muted>
        <Button compact disabled={disabled} onPress={() => setIsDialogOpen(true)}>
          Other colour
        </Button>
      </View>
      {isDialogOpen && (
        <CustomColorDialog
          color={selectedColor}
          onSubmit={(accentColor) => onChange({ accentColor })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.45 },
});
