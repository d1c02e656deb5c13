import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { planBulkMove, type BulkRequest } from '@/domain/applications/bulkActions';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import { useBulkDelete } from '@/hooks/applications/useBulkDelete';
import { useCancelKey } from '@/hooks/useCancelKey';
import type { Selection } from '@/hooks/applications/useSelection';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOffline } from '@/hooks/useOffline';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import { STATUSES, type Application, type Status } from '@/types/application.types';
import { formatCount } from '@/utils/text';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { Muted } from '../../display/Muted';
import { Menu } from '../../overlays/Menu';
import { STATUS_STYLES } from '../status/statusStyles';

interface Props {
  selection: Selection;
  /** The applications that match the current search and filters. */
  results: readonly Application[];
  onRequest: (request: BulkRequest) => void;
}

export function SelectionBar({ selection, results, onRequest }: Props): ReactElement {
  const { applications } = selection;
  const { confirmAndDelete, isDeleting } = useBulkDelete(applications, selection.stop);
  const isDisabled = useOffline() || isDeleting || applications.length === 0;
  const applicationIds = applications.map(({ id }) => id);
  const resultIds = results.map(({ id }) => id);
  const shownCount = resultIds.filter(selection.isSelected).length;
  const hiddenCount = applications.length - shownCount;
  const isAllSelected = shownCount > 0 && shownCount === results.length;
  const countLabel = `${formatCount(applications.length)} selected`;
  useAnnouncement(countLabel);
  useCancelKey(selection.stop);

  const canMove = (to: Status): boolean => planBulkMove(applications, to).movable.length > 0;
  const requestMove = (to: Status): void => onRequest({ action: 'move', to, applicationIds });
  const moveItems = STATUSES.filter((status) => status !== 'closed').map((to) => ({
    label: STATUS_LABELS[to],
    icon: STATUS_STYLES[to].icon,
    disabled: !canMove(to),
    onPress: () => requestMove(to),
  }));

  return (
    <View role="toolbar" aria-label="Selected applications" style={[arrange.wrap, styles.bar]}>
      <View style={styles.summary}>
        <IconButton icon="close" label="Stop selecting" onPress={selection.stop} />
        <Text role="status" variant="titleSmall" style={arrange.shrink}>
          {countLabel}
          {hiddenCount > 0 && <Muted>{` (${formatCount(hiddenCount)} not shown)`}</Muted>}
        </Text>
        <Button
          onPress={() =>
            selection.setSelected(isAllSelected ? applicationIds : resultIds, !isAllSelected)
          }
        >
          {isAllSelected ? 'Select none' : 'Select all'}
        </Button>
      </View>
      <View style={styles.actions}>
        <Menu
          label="Move to"
          items={moveItems}
          style={styles.action}
          trigger={(open) => (
            <Button compact mode="contained-tonal" disabled={isDisabled} onPress={open}>
              Move
            </Button>
          )}
        />
        <Button
          compact
          mode="contained-tonal"
          style={styles.action}
          disabled={isDisabled || !canMove('closed')}
          onPress={() => requestMove('closed')}
        >
          Close
        </Button>
        <Button
          compact
          mode="contained-tonal"
          style={styles.action}
          disabled={isDisabled}
          onPress={() => onRequest({ action: 'tag', applicationIds })}
        >
          Tag
        </Button>
        <Button
          compact
          destructive
          mode="outlined"
          style={styles.action}
          loading={isDeleting}
          disabled={isDisabled}
          onPress={confirmAndDelete}
        >
          Delete
        </Button>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -space.sm, paddingBottom: space.xs, rowGap: space.xs },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    flexGrow: 20,
    flexBasis: 280,
    marginLeft: -space.sm,
  },
  actions: { flexDirection: 'row', gap: space.sm, flexGrow: 1, flexBasis: 340, maxWidth: '100%' },
  action: { flexGrow: 1 },
});
