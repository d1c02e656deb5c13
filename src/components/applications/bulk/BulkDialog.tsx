import type { ReactElement } from 'react';
import type { BulkRequest } from '@/domain/applications/bulkActions';
import type { Application } from '@/types/application.types';
import { BulkMoveDialog } from './BulkMoveDialog';
import { BulkTagDialog } from './BulkTagDialog';

interface Props {
  request: BulkRequest;
  applications: readonly Application[];
  onSaved: () => void;
  onClose: () => void;
}

export function BulkDialog({ request, applications, onSaved, onClose }: Props): ReactElement {
  const requestedIds = new Set(request.applicationIds);
  const dialogProps = {
    applications: applications.filter(({ id }) => requestedIds.has(id)),
    onClose,
    onSaved: () => {
      onClose();
      onSaved();
    },
  };
  return request.action === 'move' ? (
    <BulkMoveDialog {...dialogProps} to={request.to} outcome={request.outcome} />
  ) : (
    <BulkTagDialog {...dialogProps} />
  );
}
