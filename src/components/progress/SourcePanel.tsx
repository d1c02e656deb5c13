import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { countResultsBySource, type SourceResult } from '../../domain/applications/sourceResults';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Application } from '../../types/application.types';
import { formatCount } from '../../utils/text';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';

interface Props {
  applications: readonly Application[];
}

const PAGE_SIZE = 10;

const COLUMNS = [
  { field: 'appliedCount', label: 'Applied', tone: 'info' },
  { field: 'replyCount', label: 'Replies', tone: 'neutral' },
  { field: 'interviewCount', label: 'Interviews', tone: 'primary' },
] as const;

function SourceRow({ result, maxCount }: { result: SourceResult; maxCount: number }): ReactElement {
  const { outlineVariant, tones } = usePalette();
  const { wide } = useWindowClass();
  return (
    <View role="row" style={[arrange.row, styles.row, { borderColor: outlineVariant }]}>
      <Text role="rowheader" variant="bodyMedium" style={styles.source}>
        {result.source ?? 'No source'}
      </Text>
      {COLUMNS.map(({ field, tone }) => (
        <View key={field} role="cell" style={[arrange.row, styles.countColumn]}>
          <Text variant="titleSmall" style={styles.count}>
            {formatCount(result[field])}
          </Text>
          {wide && (
            <View
              style={[
                styles.bar,
                {
                  width: `${(70 * result[field]) / maxCount}%`,
                  backgroundColor: tones[tone].foreground,
                },
              ]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

export function SourcePanel({ applications }: Props): ReactElement {
  const results = useMemo(() => countResultsBySource(applications), [applications]);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const maxCount = Math.max(...results.map(({ appliedCount }) => appliedCount));
  return (
    <Panel title="Replies by source">
      {results.some(({ source }) => source) ? (
        <View role="table" aria-label="Replies by source">
          <View role="row" style={[arrange.row, styles.header]}>
            <Muted role="columnheader" variant="labelMedium" style={styles.source}>
              Source
            </Muted>
            {COLUMNS.map(({ label }) => (
              <Muted
                key={label}
                role="columnheader"
                variant="labelMedium"
                style={styles.countColumn}
              >
                {label}
              </Muted>
            ))}
          </View>
          {results.slice(0, visibleCount).map((result) => (
            <SourceRow key={result.source ?? ''} result={result} maxCount={maxCount} />
          ))}
        </View>
      ) : (
        <Muted>
          Give your applications a source, such as a job board or a referral, to see where your
          replies and interviews come from.
        </Muted>
      )}
      {results.length > visibleCount && (
        <Button onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}>Show more sources</Button>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingBottom: space.sm },
  row: { gap: 0, paddingVertical: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  source: { flex: 1.8, minWidth: 0, marginRight: space.sm },
  countColumn: { flex: 1, minWidth: 64 },
  count: { minWidth: space.xl },
  bar: { height: space.md, borderRadius: space.xs },
});
