import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NextStep } from '@/domain/applications/nextSteps';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { countUrgentSteps } from '@/domain/applications/upNext';
import { space } from '@/styles/metrics';
import { Button } from '../../controls/Button';
import { Panel } from '../../layout/Panel';
import { StepRow } from './StepRow';

interface Props {
  steps: readonly NextStep[];
  today: string;
  onMove: (request: MoveRequest) => void;
}

const MIN_COLLAPSED_COUNT = 3;
const MAX_COLLAPSED_COUNT = 5;
const PAGE_SIZE = 20;

export const UpNext = memo(function UpNext({ steps, today, onMove }: Props): ReactElement {
  const [pageCount, setPageCount] = useState(0);
  const collapsedCount = Math.min(
    Math.max(countUrgentSteps(steps, today), MIN_COLLAPSED_COUNT),
    MAX_COLLAPSED_COUNT,
  );
  const visibleSteps = steps.slice(0, collapsedCount + pageCount * PAGE_SIZE);
  const hiddenCount = steps.length - visibleSteps.length;
  const isExpanded = pageCount > 0;
  const moreButton = hiddenCount > 0 && (
    <Button
      onPress={() => setPageCount(pageCount + 1)}
    >{`${hiddenCount.toLocaleString('en')} more`}</Button>
  );

  return (
    <Panel
      title="Up next"
      action={isExpanded ? <Button onPress={() => setPageCount(0)}>Show fewer</Button> : moreButton}
      style={styles.panel}
    >
      <View>
        {visibleSteps.map((step) => (
          <StepRow
            key={step.key}
            step={step}
            today={today}
            showApplication
            onPress={() => router.navigate(`/applications/${step.application.id}`)}
            onMove={onMove}
          />
        ))}
        {isExpanded && moreButton}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { gap: space.xs, paddingBottom: space.sm },
});
