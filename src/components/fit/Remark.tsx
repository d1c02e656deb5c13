import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette, type Tone } from '../../styles/theme';

interface Props {
  icon: string;
  tone?: Tone;
  children: string;
}

/** A hint or a caution under a requirement. */
export function Remark({ icon, tone = 'neutral', children }: Props): ReactElement {
  const { foreground } = usePalette().tones[tone];
  return (
    <View style={styles.remark}>
      <Icon source={icon} size={18} color={foreground} />
      <Text variant="bodyMedium" style={[arrange.fill, { color: foreground }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', gap: space.sm },
});
