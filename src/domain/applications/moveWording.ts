import type { Outcome, Status } from '../../types/application.types';
import { STATUS_LABELS } from './statuses';
import type { MoveKind } from './statusMoves';

interface MoveWording {
  menu: string;
  title: string;
  confirm: string;
}

const OUTCOME_WORDING: Record<Outcome, Omit<MoveWording, 'menu'>> = {
  accepted: { title: 'Accept this offer?', confirm: 'Accept' },
  declined: { title: 'Decline this offer?', confirm: 'Decline' },
  rejected: { title: 'Close it as rejected?', confirm: 'Close it' },
  withdrawn: { title: 'Withdraw from it?', confirm: 'Withdraw' },
  noReply: { title: 'Close it with no reply?', confirm: 'Close it' },
};

/** `outcome` is defined where the user has chosen it before the dialog opens. */
export function getMoveWording(kind: MoveKind, to: Status, outcome?: Outcome): MoveWording {
  const label = STATUS_LABELS[to];
  switch (kind) {
    case 'forward':
      return { menu: label, title: `Move to ${label}`, confirm: 'Move' };
    case 'backward':
      return { menu: `Back to ${label}`, title: `Move back to ${label}?`, confirm: 'Move back' };
    case 'close':
      if (outcome) return { menu: label, ...OUTCOME_WORDING[outcome] };
      return { menu: label, title: 'Why did it close?', confirm: 'Close it' };
    case 'reopen':
      return { menu: `Reopen to ${label}`, title: `Reopen to ${label}`, confirm: 'Reopen' };
    case 'changeReason':
      return { menu: 'Change the reason', title: 'Why did it close?', confirm: 'Save' };
  }
}
