import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FitRow } from '../../domain/fit/assessFit';
import { describeMissingTerms } from '../../domain/fit/hints';
import { COVERAGE_LABELS } from '../../domain/fit/labels';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Coverage } from '../../types/fit.types';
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
  /** The row's coverage in the previously stored assessment. */
  previousCoverage?: Coverage;
  /** Replaces `row.hint`. */
  aiHint?: string;
  onAddEvidence: (row: FitRow) => void;
  ref?: Ref<View>;
}

export const FitCard = memo(function FitCard({
  row,
  previousCoverage = row.coverage,
  aiHint,
  onAddEvidence,
  ref,
}: Props): ReactElement {
  const { requirement, coverage } = row;
  const borderLeftColor = usePalette().tones[COVERAGE_LOOKS[coverage].tone].ink;
  const isOffline = useOffline();
  // A covered row without a hint can still ask for more, as "SQL and Tableau" does with only SQL.
  const hint = row.hint ?? (coverage === 'covered' ? describeMissingTerms(row) : undefined);
  return (
    <View ref={ref} role="listitem" tabIndex={-1} style={styles.item}>
      <Panel style={[styles.card, { borderLeftColor }]}>
        <View style={[arrange.wrap, styles.header]}>
          <CoverageTag coverage={coverage} />
          {(coverage !== 'covered' || hint !== undefined) && (
            <Button
              compact
              accessibilityLabel={`Add evidence for ${requirement}`}
              disabled={isOffline}
              style={styles.addButton}
              onPress={() => onAddEvidence(row)}
            >
              Add evidence
            </Button>
          )}
        </View>
        <View style={arrange.tight}>
          <MatchedText text={requirement} words={row.matchedWords} />
          {previousCoverage !== coverage && (
            <Muted variant="labelMedium">{`Before: ${COVERAGE_LABELS[previousCoverage].toLowerCase()}`}</Muted>
          )}
        </View>
        <RowEvidence hits={row.hits} checks={row.checks} />
        {aiHint !== undefined && (
          <Remark icon="creation" tone="primary">{`AI hint: ${aiHint}`}</Remark>
        )}
        {aiHint === undefined && hint !== undefined && (
          <Remark icon="lightbulb-on-outline">{hint}</Remark>
        )}
      </Panel>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { borderRadius: radius.card },
  card: { borderLeftWidth: 4, paddingTop: space.sm, gap: space.sm },
  header: { justifyContent: 'space-between', minHeight: TOUCH_TARGET, gap: 0 },
  addButton: { marginRight: -space.sm },
});
