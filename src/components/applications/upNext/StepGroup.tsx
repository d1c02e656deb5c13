import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { selectVisibleSteps } from '@/domain/applications/stepCounts';
import type { DatedGroup } from '@/domain/applications/upNext';
import { arrange } from '@/styles/arrange';
import { space, TOUCH_TARGET } from '@/styles/metrics';
import { usePalette, type Tone } from '@/styles/theme';
import { formatCount } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Heading } from '../../display/Heading';
import { STEP_PAGE_SIZE, StepList, type StepListProps } from './StepList';

interface Props extends StepListProps {
  name: DatedGroup;
  collapsedCount: number;
  style: StyleProp<ViewStyle>;
}

const GROUP_HEADINGS: Record<DatedGroup, { label: string; tone: Tone }> = {
  overdue: { label: 'Overdue', tone: 'warning' },
  today: { label: 'Today', tone: 'primary' },
  thisWeek: { label: 'This week', tone: 'neutral' },
  later: { label: 'Later', tone: 'neutral' },
};

export function StepGroup({
  name,
  steps,
  collapsedCount,
  style,
  ...listProps
}: Props): ReactElement {
  const { label, tone } = GROUP_HEADINGS[name];
  const color = usePalette().tones[tone].foreground;
  const [pageCount, setPageCount] = useState(0);
  const visibleSteps = selectVisibleSteps(name, steps, collapsedCount + pageCount * STEP_PAGE_SIZE);
  const hiddenCount = steps.length - visibleSteps.length;

  return (
    <View role="group" aria-label={label} style={style}>
      <View
        style={[arrange.row, styles.header, visibleSteps.length === 0 && styles.headerWithoutRows]}
      >
        <Heading level={3} style={[arrange.fill, { color }]}>
          {label}
        </Heading>
        {(hiddenCount > 0 || pageCount > 0) && (
          <Button
            compact
            style={styles.moreButton}
            onPress={() => setPageCount(hiddenCount > 0 ? pageCount + 1 : 0)}
          >
            {hiddenCount > 0 ? `${formatCount(hiddenCount)} more` : 'Show fewer'}
          </Button>
        )}
      </View>
      <StepList steps={visibleSteps} {...listProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 32 },
  headerWithoutRows: { minHeight: TOUCH_TARGET },
  // The touch area overlaps the rows' padding, so that headings line up with or without a button.
  moreButton: { marginVertical: -6, marginRight: -space.sm },
});
