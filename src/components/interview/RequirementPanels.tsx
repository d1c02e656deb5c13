import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FitRow } from '../../domain/fit/assessFit';
import { useFitRows } from '../../hooks/fit/useFitRows';
import { useRowLimit } from '../../hooks/useRowLimit';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { FirstFew } from '../evidence/FirstFew';
import { ListedItem } from '../fit/ListedItem';
import { NoRequirements } from '../fit/NoRequirements';
import { Remark } from '../fit/Remark';
import { RequirementLine } from '../fit/RequirementLine';
import { Panel } from '../layout/Panel';

interface Props {
  application: Application;
  evidence: readonly Evidence[];
}

function RequirementList({ rows }: { rows: readonly FitRow[] }): ReactElement {
  const borderColor = usePalette().outlineVariant;
  const rowLimit = useRowLimit(rows.length);
  return (
    <View role="list" style={arrange.stack}>
      {rows.slice(0, rowLimit).map((row, index) => {
        const { requirement, answer, support, missingTermsRemark } = row;
        return (
          <View key={index} role="listitem" style={[styles.item, { borderColor }]}>
            <RequirementLine
              row={row}
              note={!answer && support.length > 0 ? 'Not confirmed by you' : undefined}
            />
            {support.length > 0 && (
              <FirstFew items={support} count={2} style={arrange.tight}>
                {(item) => <ListedItem key={item.id} item={item} requirement={requirement} />}
              </FirstFew>
            )}
            {!answer && missingTermsRemark !== undefined && (
              <Remark icon="puzzle-outline">{missingTermsRemark}</Remark>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** Renders the requirements that have supporting evidence, and all others that apply as gaps. */
export function RequirementPanels({ application, evidence }: Props): ReactElement {
  const rows = useFitRows(application, evidence);
  if (rows.length === 0) {
    return (
      <Panel>
        <NoRequirements applicationId={application.id} />
      </Panel>
    );
  }

  const supportedRows = rows.filter(({ support }) => support.length > 0);
  const gapRows = rows.filter(
    ({ support, answer }) => support.length === 0 && answer !== 'notApplicable',
  );
  return (
    <>
      <Panel
        title="Your evidence"
        icon="format-list-checks"
        action={
          <Button
            accessibilityLabel="Change your evidence"
            onPress={() => router.push(`/applications/${application.id}/fit`)}
          >
            Change
          </Button>
        }
      >
        {supportedRows.length > 0 ? (
          <RequirementList rows={supportedRows} />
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
          <Muted>None found. Read the posting through once more as well.</Muted>
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm, paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
});
