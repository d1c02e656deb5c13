import type { ReactNode } from 'react';
import type { Correction } from '../../domain/corrections/findCorrections';
import { acceptCertainCorrections, isCertain } from '../../domain/corrections/resolveCorrections';
import type { DocumentEditing } from '../../hooks/lines/useLineEditor';
import { Button } from '../controls/Button';

interface Props {
  corrections: readonly Correction[];
  editing: DocumentEditing;
  mode: 'contained' | 'contained-tonal';
}

/** Accepts the certain corrections. Its label says so if others will still need a decision. */
export function AcceptAllButton({ corrections, editing, mode }: Props): ReactNode {
  const { editSections, correctSections = editSections } = editing;
  const certainCount = corrections.filter(isCertain).length;
  if (certainCount < 2) return null;
  return (
    <Button
      mode={mode}
      disabled={editing.readOnly}
      onPress={() => correctSections((sections) => acceptCertainCorrections(sections, editing))}
    >
      {certainCount === corrections.length
        ? 'Accept all'
        : `Accept ${certainCount} of ${corrections.length}`}
    </Button>
  );
}
