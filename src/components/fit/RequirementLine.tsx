import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FitRow } from '../../domain/fit/assessFit';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { CoverageMark } from './CoverageMark';
import { MatchedText } from './MatchedText';

interface Props {
  row: FitRow;
}

export function RequirementLine({ row }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <CoverageMark coverage={row.coverage} />
      <MatchedText text={row.requirement} words={row.matchedWords} style={arrange.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
});
