import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { FitRow } from '../../domain/fit/assessFit';
import { ANSWER_LABELS, COVERAGE_LABELS } from '../../domain/fit/labels';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Muted } from '../display/Muted';
import { ANSWER_LOOKS, COVERAGE_LOOKS } from './coverageLooks';

interface Props {
  row: Pick<FitRow, 'requirement' | 'coverage' | 'priority' | 'answer'>;
  /** Ends the line that holds the label. */
  note?: string;
  /** Truncates the requirement to this many lines. */
  lineCount?: number;
  children?: ReactNode;
}

/** Shows a requirement with the user's answer, if any, ahead of the keyword rule's label. */
export function RequirementLine({ row, note, lineCount, children }: Props): ReactElement {
  const { requirement, coverage, priority, answer } = row;
  const { icon, tone } = answer ? ANSWER_LOOKS[answer] : COVERAGE_LOOKS[coverage];
  const { foreground } = usePalette().tones[tone];
  const details = [
    answer && `Keywords: ${COVERAGE_LABELS[coverage]}`,
    priority === 'desirable' && 'Desirable',
    note,
  ].filter(Boolean);
  return (
    <View style={styles.line}>
      <Icon source={icon} size={20} color={foreground} />
      <View style={[arrange.fill, styles.text]}>
        <Text variant="titleSmall" numberOfLines={lineCount}>
          {requirement}
        </Text>
        <Muted variant="bodySmall">
          <Text variant="labelMedium" style={{ color: foreground }}>
            {answer ? ANSWER_LABELS[answer] : COVERAGE_LABELS[coverage]}
          </Text>
          {details.map((detail) => ` · ${detail}`).join('')}
        </Muted>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  text: { gap: 2 },
});
