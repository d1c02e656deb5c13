import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette, type Tone } from '../../styles/theme';

interface Props {
  label: string;
  tone?: Tone;
  icon?: string;
}

/** A small tinted label. It is not a button. */
export function Tag({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { foreground, tint } = usePalette().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon source={icon} size={16} color={foreground} />}
      <Text variant="labelMedium" style={[arrange.shrink, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.panel,
  },
});
