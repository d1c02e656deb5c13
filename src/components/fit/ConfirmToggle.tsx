import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { getEvidenceTitle } from '../../domain/evidence/describe';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Evidence } from '../../types/evidence.types';
import { Touchable } from '../controls/Touchable';

interface Props {
  item: Evidence;
  isConfirmed: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ConfirmToggle({ item, isConfirmed, disabled, onPress }: Props): ReactElement {
  const palette = usePalette();
  const backgroundColor = isConfirmed ? palette.tones.success.foreground : palette.primaryContainer;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isConfirmed}
      aria-label={`Confirm ${getEvidenceTitle(item)}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.centred, styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.centred, styles.circle, { backgroundColor }]}>
        <Icon
          source="check"
          size={20}
          color={isConfirmed ? palette.background : palette.onPrimaryContainer}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, marginRight: space.xs },
  circle: { width: 34, height: 34 },
  disabled: { opacity: 0.45 },
});
