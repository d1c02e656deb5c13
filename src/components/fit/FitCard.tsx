import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FitRow } from '../../domain/fit/assessFit';
import { describeMissingTerms } from '../../domain/fit/hints';
import { COVERAGE_LABELS } from '../../domain/fit/labels';
import { useOffline } from '../../hooks/useOffline';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Coverage } from '../../types/fit.types';
import { Button } from '../controls/Button';
import { Panel } from '../layout/Panel';
import { COVERAGE_LOOKS } from './coverageLooks';
import { Remark } from './Remark';
import { RequirementLine } from './RequirementLine';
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
        <RequirementLine row={row} />
        {previousCoverage !== coverage && (
          <Remark icon="history">{`Before: ${COVERAGE_LABELS[previousCoverage].toLowerCase()}`}</Remark>
        )}
        <RowEvidence hits={row.hits} checks={row.checks} />
        {aiHint !== undefined && (
          <Remark icon="creation" tone="primary">{`AI hint: ${aiHint}`}</Remark>
        )}
        {aiHint === undefined && hint !== undefined && (
          <Remark icon="lightbulb-on-outline">{hint}</Remark>
        )}
        {(coverage !== 'covered' || hint !== undefined) && (
          <Button
            compact
            icon="plus"
            accessibilityLabel={`Add evidence for ${requirement}`}
            disabled={isOffline}
            style={styles.addButton}
            onPress={() => onAddEvidence(row)}
          >
            Add evidence
          </Button>
        )}
      </Panel>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { borderRadius: radius.card },
  card: { borderLeftWidth: 4, paddingLeft: space.md, gap: space.sm },
  // The touch target overlaps the card's padding, so that the label aligns with the content.
  addButton: {
    alignSelf: 'flex-end',
    marginTop: -space.xs,
    marginBottom: -space.sm,
    marginRight: -space.sm,
  },
});
