import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Icon, Text } from 'react-native-paper';
import { allowanceOf } from '../../domain/plan/allowance';
import { shelves } from '../../domain/records/shelves';
import { usePlan } from '../../hooks/useAccount';
import { useRecords } from '../../hooks/useRecords';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { countOf } from '../../utils/text';

interface Props {
  labelled: boolean;
}

export function RunsLeft({ labelled }: Props): ReactNode {
  const palette = usePalette();
  const plan = usePlan().value;
  const usage = useRecords(shelves.usage).value;
  if (!plan?.monthlyAiRuns || !usage) return null;
  const { left } = allowanceOf(plan, usage, new Date());
  const label = `${countOf(left, 'AI run')} left`;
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
        <Text variant="titleSmall">{labelled ? label : left}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  runs: { alignItems: 'center', paddingVertical: 22 },
  labelled: { flexDirection: 'row', gap: space.lg, paddingHorizontal: space.sm + space.md },
});
