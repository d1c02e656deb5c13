import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { Clock } from '@/domain/applications/clock';
import { describeStep } from '@/domain/applications/stepWording';
import { createSummaryStepFinder } from '@/domain/applications/upNext';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { Application } from '@/types/application.types';
import { getStepStyle } from './stepStyles';

interface Props {
  application: Application;
  clock: Clock;
  /** For a table cell: one line, and no icon. */
  isCompact?: boolean;
}

/** Renders the summary step of `application`, or nothing if it has none. */
export function StepLine({ application, clock, isCompact }: Props): ReactNode {
  const { tones } = usePalette();
  const step = createSummaryStepFinder(clock)(application);
  if (!step) return null;
  const { icon, tone } = getStepStyle(step, clock.today);
  const color = tones[tone].foreground;
  return (
    <View style={styles.line}>
      {!isCompact && <Icon source={icon} size={16} color={color} />}
      <Text
        variant="bodySmall"
        numberOfLines={isCompact ? 1 : undefined}
        style={[arrange.shrink, { color }]}
      >
        {describeStep(step, clock.today)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, gap: space.xs, pointerEvents: 'none' },
});
