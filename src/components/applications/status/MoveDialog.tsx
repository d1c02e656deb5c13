import { useState, type ReactNode } from 'react';
import { getWithdrawable } from '@/domain/applications/offers';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { useApplications } from '@/hooks/applications/useApplication';
import type { Outcome } from '@/types/application.types';
import { WithdrawDialog } from '../offers/WithdrawDialog';
import { MoveForm } from './MoveForm';

interface Props {
  request: MoveRequest;
  onMoved?: (applicationId: string) => void;
  onClose: () => void;
}

/** Confirms and saves a status change. After an acceptance, it offers to withdraw from the rest. */
export function MoveDialog({ request, onMoved, onClose }: Props): ReactNode {
  const { applicationId } = request;
  const applications = useApplications().value ?? [];
  const application = applications.find(({ id }) => id === applicationId);
  const [isAccepted, setAccepted] = useState(false);

  const finishMove = (): void => {
    onClose();
    onMoved?.(applicationId);
  };
  const handleSaved = (outcome: Outcome | undefined): void => {
    if (outcome === 'accepted' && getWithdrawable(applications, applicationId).length > 0)
      setAccepted(true);
    else finishMove();
  };

  if (isAccepted) {
    return (
      <WithdrawDialog
        applications={getWithdrawable(applications, applicationId)}
        onClose={finishMove}
      />
    );
  }
  return (
    application && (
      <MoveForm
        application={application}
        request={request}
        onSaved={handleSaved}
        onClose={onClose}
      />
    )
  );
}
