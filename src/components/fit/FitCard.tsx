import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FitRow } from '../../domain/fit/assessFit';
import { COVERAGE_LABELS } from '../../domain/fit/labels';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import { usePalette } from '../../styles/theme';
import type { Coverage } from '../../types/fit.types';
import { addEvidence } from '../evidence/evidenceRoutes';
import { Button } from '../layout/Button';
import { Muted } from '../layout/Muted';
import { Panel } from '../layout/Panel';
import { COVERAGE_LOOKS } from './coverageLooks';
import { CoverageTag } from './CoverageTag';
import { MatchedText } from './MatchedText';
import { Remark } from './Remark';
import { RowEvidence } from './RowEvidence';

interface Props {
  row: FitRow;
  /** Its label at the last assessment. */
  was?: Coverage;
  /** Stands in place of the rule's own hint. */
  aiHint?: string;
}

export const FitCard = memo(function FitCard({
  row,
  was = row.coverage,
  aiHint,
}: Props): ReactElement {
  const { requirement, coverage, hint } = row;
  const { ink } = usePalette().tones[COVERAGE_LOOKS[coverage].tone];
  const offline = useOffline();
  return (
    <View role="listitem">
      <Panel style={[styles.card, { borderLeftColor: ink }]}>
        <View style={arrange.wrap}>
          <CoverageTag coverage={coverage} />
          {was !== coverage && (
            <Muted variant="labelMedium">{`Before: ${COVERAGE_LABELS[was].toLowerCase()}`}</Muted>
          )}
        </View>
        <MatchedText text={requirement} words={row.matchedWords} />
        <RowEvidence row={row} />
        {aiHint !== undefined && (
          <Remark icon="creation" tone="primary">{`AI hint: ${aiHint}`}</Remark>
        )}
        {aiHint === undefined && hint !== undefined && (
          <Remark icon="lightbulb-on-outline">{hint}</Remark>
        )}
        {(coverage !== 'covered' || hint !== undefined) && (
          <Button
            mode="outlined"
            icon="plus"
            accessibilityLabel={`Add evidence for ${requirement}`}
            disabled={offline}
            style={styles.add}
            onPress={() => addEvidence({ requirement })}
          >
            Add evidence
          </Button>
        )}
      </Panel>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderLeftWidth: 4 },
  add: { alignSelf: 'flex-start' },
});
