import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import { FAB_CLEARANCE, radius, space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { Application, Status } from '@/types/application.types';
import { VirtualList } from '../../scrolling/VirtualList';
import { Muted } from '../../display/Muted';
import { GroupHeading } from '../list/GroupHeading';
import { STATUS_STYLES } from '../status/statusStyles';
import { DropZone } from './dragAndDrop';

interface Props {
  status: Status;
  applications: readonly Application[];
  renderCard: (application: Application) => ReactElement;
  resetKey: string;
  pinnedKey?: string;
  /** Defined only while the dragged card may move to `status`. */
  onDrop?: () => void;
}

const getApplicationId = ({ id }: Application): string => id;

export function BoardColumn({
  status,
  applications,
  renderCard,
  resetKey,
  pinnedKey,
  onDrop,
}: Props): ReactElement {
  const palette = usePalette();
  const { ink, tint } = palette.tones[STATUS_STYLES[status].tone];
  const borderStyle = onDrop
    ? [styles.dropTarget, { borderColor: ink, backgroundColor: tint }]
    : { borderColor: palette.outlineVariant };
  return (
    <View role="group" aria-label={STATUS_LABELS[status]} style={[styles.column, borderStyle]}>
      <DropZone onDrop={onDrop}>
        <View style={styles.header}>
          <GroupHeading status={status} count={applications.length} />
        </View>
        {applications.length === 0 ? (
          <Muted style={styles.empty}>Nothing here</Muted>
        ) : (
          <VirtualList
            items={applications}
            getKey={getApplicationId}
            renderItem={(application) => <View style={styles.cell}>{renderCard(application)}</View>}
            estimatedItemHeight={140}
            overscanCount={1}
            endPadding={FAB_CLEARANCE}
            resetKey={resetKey}
            pinnedKey={pinnedKey}
          />
        )}
      </DropZone>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: 188,
    borderWidth: 1,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  dropTarget: { borderStyle: 'dashed' },
  header: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  cell: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  empty: { padding: space.xl, textAlign: 'center' },
});
