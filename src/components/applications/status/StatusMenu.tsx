import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getMoveWording } from '@/domain/applications/moveWording';
import { listMoves, type MoveRequest } from '@/domain/applications/statusMoves';
import type { Application } from '@/types/application.types';
import { Menu } from '../../overlays/Menu';
import { STATUS_STYLES } from './statusStyles';

interface Props {
  application: Application;
  onMove: (request: MoveRequest) => void;
  trigger: (open: () => void) => ReactNode;
}

export function StatusMenu({ application, onMove, trigger }: Props): ReactElement {
  const items = listMoves(application).map(({ to, kind }) => ({
    label: getMoveWording(kind, to).menu,
    icon: STATUS_STYLES[to].icon,
    onPress: () => onMove({ applicationId: application.id, to, kind }),
  }));
  return <Menu label="Change status" items={items} trigger={trigger} style={styles.anchor} />;
}

const styles = StyleSheet.create({
  anchor: { maxWidth: '100%' },
});
