import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countByOutcome, countByStage } from '../../domain/applications/progress';
import { OUTCOME_LABELS, STATUS_LABELS } from '../../domain/applications/statuses';
import { space } from '../../styles/metrics';
import type { Tone } from '../../styles/theme';
import type { Application, Outcome } from '../../types/application.types';
import { STATUS_STYLES } from '../applications/status/statusStyles';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { BarChart } from './BarChart';
import { ReplyWaitChart } from './ReplyWaitChart';
import { SourcePanel } from './SourcePanel';
import { WeeklyPanel } from './WeeklyPanel';

interface Props {
  applications: readonly Application[];
}

const OUTCOME_TONES: Record<Outcome, Tone> = {
  accepted: 'success',
  declined: 'info',
  rejected: 'error',
  withdrawn: 'neutral',
  noReply: 'warning',
};

export function ProgressCharts({ applications }: Props): ReactElement {
  const stages = countByStage(applications);
  const outcomes = countByOutcome(applications).map(({ outcome, count }) =>
    outcome
      ? { label: OUTCOME_LABELS[outcome], tone: OUTCOME_TONES[outcome], count }
      : { label: 'No reason given', count },
  );

  return (
    <>
      <WeeklyPanel
        applications={applications}
        appliedCount={stages.find(({ status }) => status === 'applied')?.count ?? 0}
      />
      <View style={styles.grid}>
        <Panel title="How far they got" style={styles.cell}>
          <Muted>Applications that reached each stage, open or closed.</Muted>
          <BarChart
            bars={stages.map(({ status, count }) => ({
              label: STATUS_LABELS[status],
              tone: STATUS_STYLES[status].tone,
              count,
            }))}
          />
        </Panel>
        <Panel title="Outcomes" style={styles.cell}>
          {outcomes.some(({ count }) => count > 0) ? (
            <BarChart bars={outcomes} />
          ) : (
            <Muted>Nothing has closed yet.</Muted>
          )}
        </Panel>
        <Panel title="Usual wait for a reply" style={styles.cell}>
          <ReplyWaitChart applications={applications} />
        </Panel>
      </View>
      <SourcePanel applications={applications} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  cell: { flexGrow: 1, flexBasis: 280 },
});
