import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Icon, Text } from 'react-native-paper';
import { useAllowance } from '../../hooks/tailoring/useAllowance';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { countOf } from '../../utils/text';

interface Props {
  labelled: boolean;
}

export function RunsLeft({ labelled }: Props): ReactNode {
  const palette = usePalette();
  const allowance = useAllowance().value;
  if (!allowance?.limit) return null;
  const label = `${countOf(allowance.left, 'AI run')} left`;
  return (
    <>
      <Divider />
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.runs, labelled && styles.labelled]}
      >
        <Icon source="lightning-bolt" size={24} color={palette.primary} />
        <Text variant="titleSmall">{labelled ? label : allowance.left}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  runs: { alignItems: 'center', paddingVertical: 22 },
  labelled: { flexDirection: 'row', gap: space.lg, paddingHorizontal: space.sm + space.md },
});
