import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FitRow } from '../../domain/fit/assessFit';
import { describeMissingTerms } from '../../domain/fit/hints';
import { isRelevantHit } from '../../domain/fit/relevance';
import { useFitRows } from '../../hooks/fit/useFitRows';
import { useRowLimit } from '../../hooks/fit/useRowLimit';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import { NoRequirements } from '../fit/NoRequirements';
import { Remark } from '../fit/Remark';
import { RequirementLine } from '../fit/RequirementLine';
import { RowEvidence } from '../fit/RowEvidence';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';

interface Props {
  application: Application;
  evidence: readonly Evidence[];
}

function RequirementList({ rows }: { rows: readonly FitRow[] }): ReactElement {
  const borderColor = usePalette().outlineVariant;
  const rowLimit = useRowLimit();
  return (
    <View role="list" style={arrange.stack}>
      {rows.slice(0, rowLimit).map((row, index) => {
        const missingTerms = row.coverage === 'none' ? undefined : describeMissingTerms(row);
        return (
          <View key={index} role="listitem" style={[styles.item, { borderColor }]}>
            <RequirementLine row={row} />
            {row.coverage === 'covered' ? (
              <RowEvidence hits={row.hits} checks={row.checks} />
            ) : (
              <RowEvidence hits={row.hits.filter(isRelevantHit)} checks={[]} />
            )}
            {missingTerms !== undefined && <Remark icon="puzzle-outline">{missingTerms}</Remark>}
          </View>
        );
      })}
    </View>
  );
}

/** Renders the covered requirements with their evidence, and all others as gaps. */
export function RequirementPanels({ application, evidence }: Props): ReactElement {
  const rows = useFitRows(application, evidence);
  if (rows.length === 0) {
    return (
      <Panel>
        <NoRequirements applicationId={application.id} />
      </Panel>
    );
  }

  const coveredRows = rows.filter(({ coverage }) => coverage === 'covered');
  const gapRows = rows.filter(({ coverage }) => coverage !== 'covered');
  return (
    <>
      <Panel title="Your evidence" icon="format-list-checks">
        {coveredRows.length > 0 ? (
          <RequirementList rows={coveredRows} />
        ) : (
          <Muted>Your evidence covers no requirement yet.</Muted>
        )}
      </Panel>
      <Panel title="Gaps to be ready for" icon="puzzle-outline">
        {gapRows.length > 0 ? (
          <>
            <Muted>
              Think of the nearest thing that you have done, and how you would learn the rest.
            </Muted>
            <RequirementList rows={gapRows} />
          </>
        ) : (
          <Muted>
            None found. The match compares words, so read your evidence through as well.
          </Muted>
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm, paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
});
