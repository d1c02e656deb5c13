import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET } from '@/styles/metrics';
import type { Tone } from '@/styles/theme';
import { Touchable } from '../../controls/Touchable';
import { Tag } from '../../display/Tag';

interface Props {
  label: string;
  /** The accessible name. It must contain `label`. */
  actionLabel: string;
  icon?: string;
  tone?: Tone;
  onPress: () => void;
}

export function ActionChip({ actionLabel, onPress, ...tagProps }: Props): ReactElement {
  return (
    <Touchable aria-label={actionLabel} onPress={onPress} style={styles.target}>
      <Tag {...tagProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.panel,
  },
});
