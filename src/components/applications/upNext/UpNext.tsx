import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { allocateStepCounts } from '@/domain/applications/stepCounts';
import { DATED_GROUPS, type UpNextGroups } from '@/domain/applications/upNext';
import { usePreference } from '@/hooks/usePreference';
import { radius, space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { formatCount } from '@/utils/text';
import { IconButton } from '../../controls/IconButton';
import { Tag } from '../../display/Tag';
import { Panel } from '../../layout/Panel';
import { SilentGroup } from './SilentGroup';
import { StepGroup } from './StepGroup';

/** A `band` sets the groups side by side, above the board or the table. */
type Placement = 'aboveList' | 'besideList' | 'band';

interface Props {
  groups: UpNextGroups;
  today: string;
  placement: Placement;
  onMove: (request: MoveRequest) => void;
  onCloseSilent: () => void;
}

/** The number of steps that a group shows before it is expanded. */
const COLLAPSED_COUNTS = {
  besideList: { overdue: 3, today: 5, thisWeek: 5, later: 3 },
  band: { overdue: 3, today: 3, thisWeek: 3, later: 2 },
};

/** Above the list, more steps would push the first application off a phone's screen. */
const MAX_STEP_COUNT_ABOVE_LIST = 4;

export const UpNext = memo(function UpNext({
  groups,
  placement,
  onCloseSilent,
  ...listProps
}: Props): ReactElement {
  const [prefersFolded, setFolded] = usePreference('isUpNextFolded');
  const backgroundColor = usePalette().background;
  const canFold = placement === 'aboveList';
  const isBand = placement === 'band';
  const isFolded = canFold && prefersFolded;
  const collapsedCounts = canFold
    ? allocateStepCounts(groups, MAX_STEP_COUNT_ABOVE_LIST)
    : COLLAPSED_COUNTS[placement];
  const dueCount = groups.overdue.length + groups.today.length;
  const groupNames = isFolded ? [] : DATED_GROUPS.filter((name) => groups[name].length > 0);

  const foldControl = (
    <>
      {isFolded && dueCount > 0 && <Tag tone="warning" label={`${formatCount(dueCount)} due`} />}
      <IconButton
        icon={isFolded ? 'chevron-down' : 'chevron-up'}
        label={isFolded ? 'Show Up next' : 'Hide Up next'}
        onPress={() => setFolded(!isFolded)}
      />
    </>
  );
  const panel = (
    <Panel
      title="Up next"
      action={canFold && foldControl}
      style={[styles.panel, isFolded && styles.foldedPanel]}
    >
      <View style={isBand && styles.columns}>
        {groupNames.map((name) => (
          <StepGroup
            key={name}
            name={name}
            steps={groups[name]}
            collapsedCount={collapsedCounts[name]}
            isDense={isBand}
            style={isBand && [styles.column, { backgroundColor }]}
            {...listProps}
          />
        ))}
      </View>
      {!isFolded && groups.silent.length > 0 && (
        <SilentGroup steps={groups.silent} onCloseAll={onCloseSilent} {...listProps} />
      )}
    </Panel>
  );
  if (!isBand) return panel;
  return (
    <ScrollView style={styles.band} contentContainerStyle={styles.bandContent}>
      {panel}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: space.md, paddingBottom: space.xs },
  foldedPanel: { paddingBottom: space.md },
  band: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  bandContent: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.xs,
    marginHorizontal: -space.sm,
  },
  column: {
    flexGrow: 1,
    flexBasis: 210,
    maxWidth: 420,
    paddingHorizontal: space.sm,
    borderRadius: radius.panel,
  },
});
