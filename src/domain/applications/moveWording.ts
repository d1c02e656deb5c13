import type { Status } from '../../types/application.types';
import { STATUS_LABELS } from './statuses';
import type { MoveKind } from './statusMoves';

interface MoveWording {
  menu: string;
  title: string;
  confirm: string;
}

export function moveWording(kind: MoveKind, to: Status): MoveWording {
  const label = STATUS_LABELS[to];
  switch (kind) {
    case 'forward':
      return { menu: label, title: `Move to ${label}`, confirm: 'Move' };
    case 'backward':
      return { menu: `Back to ${label}`, title: `Move back to ${label}?`, confirm: 'Move back' };
    case 'close':
      return { menu: label, title: 'Why did it close?', confirm: 'Close it' };
    case 'reopen':
      return { menu: `Reopen to ${label}`, title: `Reopen to ${label}`, confirm: 'Reopen' };
    case 'changeReason':
      return { menu: 'Change the reason', title: 'Why did it close?', confirm: 'Save' };
  }
}
