import type { ReactElement } from 'react';
import { useDeleteEvidence } from '../../hooks/evidence/useDeleteEvidence';
import type { Evidence } from '../../types/evidence.types';
import { IconButton } from '../controls/IconButton';

interface Props {
  item: Evidence;
  evidence: readonly Evidence[];
}

export function DeleteEvidenceButton({ item, evidence }: Props): ReactElement {
  const { askToDelete, blocked } = useDeleteEvidence(item, evidence);
  return (
    <IconButton
      icon="delete-outline"
      label={`Delete ${item.kind}`}
      disabled={blocked}
      onPress={askToDelete}
    />
  );
}
