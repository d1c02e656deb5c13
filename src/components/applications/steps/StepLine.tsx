import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { describeStep } from '@/domain/applications/stepWording';
import { getSummaryStep } from '@/domain/applications/upNext';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { Application } from '@/types/application.types';
import { getStepStyle } from './stepStyles';

interface Props {
  application: Application;
  today: string;
}

/** Renders the summary step of `application`, or nothing if it has none. */
export function StepLine({ application, today }: Props): ReactNode {
  const { tones } = usePalette();
  const step = getSummaryStep(application, today);
  if (!step) return null;
  const { icon, tone } = getStepStyle(step, today);
  const color = tones[tone].ink;
  return (
    <View style={styles.line}>
      <Icon source={icon} size={16} color={color} />
      <Text variant="bodySmall" style={[arrange.shrink, { color }]}>
        {describeStep(step, today)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, gap: space.xs, pointerEvents: 'none' },
});
