import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupByCoverage, type FitRow } from '../../domain/fit/assessFit';
import { COVERAGE_LABELS } from '../../domain/fit/labels';
import type { FitScroll } from '../../hooks/fit/useFitScroll';
import { useRowLimit } from '../../hooks/fit/useRowLimit';
import { useStoredAssessment } from '../../hooks/fit/useStoredAssessment';
import { useAiHints } from '../../hooks/tailoring/useAiHints';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { addEvidence } from '../evidence/evidenceRoutes';
import { Accordion } from '../controls/Accordion';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';
import { RefineHintsButton } from '../tailoring/RefineHintsButton';
import { CoverageSummary } from './CoverageSummary';
import { FitCard } from './FitCard';

interface Props extends Omit<FitScroll, 'scrollRef'> {
  applicationId: string;
  rows: readonly FitRow[];
}

export function FitResults({
  applicationId,
  rows,
  target,
  contentRef,
  cardRef,
  scrollToGroup,
  trackRow,
}: Props): ReactElement {
  const previousRows = useStoredAssessment(applicationId, rows);
  const aiHints = useAiHints(applicationId, rows);
  const rowLimit = useRowLimit();
  const groups = groupByCoverage(rows);

  const addEvidenceForRow = useCallback(
    (row: FitRow) => {
      trackRow(row);
      addEvidence({ requirement: row.requirement });
    },
    [trackRow],
  );

  const renderRow = (row: FitRow): ReactElement => (
    <FitCard
      key={rows.indexOf(row)}
      ref={row.requirement === target.requirement ? cardRef : undefined}
      row={row}
      aiHint={aiHints.hints.get(row.requirement)}
      previousCoverage={
        previousRows.find(({ requirement }) => requirement === row.requirement)?.coverage
      }
      onAddEvidence={addEvidenceForRow}
    />
  );

  return (
    <View ref={contentRef} collapsable={false} style={styles.content}>
      <CoverageSummary groups={groups} onSelect={scrollToGroup} />
      <RefineHintsButton aiHints={aiHints} />
      {groups
        .filter((group) => group.rows.length > 0)
        .map(({ coverage, rows: groupRows }) => (
          <View key={coverage} style={arrange.stack}>
            <View
              ref={coverage === target.group ? cardRef : undefined}
              collapsable={false}
              tabIndex={-1}
            >
              <Heading>{`${COVERAGE_LABELS[coverage]} (${groupRows.length})`}</Heading>
            </View>
            <View role="list" aria-label={COVERAGE_LABELS[coverage]} style={arrange.stack}>
              {groupRows.slice(0, rowLimit).map(renderRow)}
            </View>
          </View>
        ))}
      <Accordion title="How the labels are worked out">
        <Muted>
          A requirement is covered when it names one of your skills or tools, or shares two keywords
          with your evidence. With one keyword it is partial. Capitals, accents and plurals make no
          difference, and filler such as “strong” or “experience” is ignored. Your profile, and the
          names of employers and institutions, are not compared.
        </Muted>
        <Muted>
          The rule compares words, not meaning. Covered does not mean qualified, so read the matches
          yourself.
        </Muted>
      </Accordion>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg },
});
