import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import { radius, space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { Application, Status } from '@/types/application.types';
import { VirtualList } from '../../scrolling/VirtualList';
import { Muted } from '../../display/Muted';
import { GroupHeading } from '../list/GroupHeading';
import { STATUS_STYLES } from '../status/statusStyles';
import { DropZone } from './dragAndDrop';

export interface DropTarget {
  /** A drop that is not allowed is still handled, so that the user gets the reason. */
  isAllowed: boolean;
  onDrop: () => void;
}

interface Props {
  status: Status;
  applications: readonly Application[];
  renderCard: (application: Application) => ReactElement;
  resetKey: string;
  pinnedKey?: string;
  /** Defined while a card from another column is dragged. */
  dropTarget?: DropTarget;
}

const getApplicationId = ({ id }: Application): string => id;

export function BoardColumn({
  status,
  applications,
  renderCard,
  resetKey,
  pinnedKey,
  dropTarget,
}: Props): ReactElement {
  const palette = usePalette();
  const { foreground, tint } = palette.tones[STATUS_STYLES[status].tone];
  const borderStyle = dropTarget?.isAllowed
    ? [styles.dropTarget, { borderColor: foreground, backgroundColor: tint }]
    : { borderColor: palette.outlineVariant };
  return (
    <View role="group" aria-label={STATUS_LABELS[status]} style={[styles.column, borderStyle]}>
      <DropZone onDrop={dropTarget?.onDrop}>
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
            estimatedItemHeight={160}
            overscanCount={1}
            endPadding={space.xs}
            reusesRows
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
