import { useMemo, useState, type ReactElement } from 'react';
import { toggleIds } from '@/domain/cv/evidenceChoices';
import { getSizeError } from '@/domain/cv/limits';
import { addEvidence, createVisibilityCheck } from '@/domain/cv/unusedEvidence';
import type { DocumentEditing } from '@/hooks/lines/useLineEditor';
import { notify } from '@/hooks/feedback';
import type { CvSection } from '@/types/cv.types';
import type { Evidence } from '@/types/evidence.types';
import { countOf } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Dialog } from '../../overlays/Dialog';
import { Muted } from '../../display/Muted';
import { Notice } from '../../display/Notice';
import { EvidencePicker } from '../EvidencePicker';

interface Props extends DocumentEditing {
  sections: CvSection[];
  evidence: readonly Evidence[];
  onClose: () => void;
}

export function AddEvidenceDialog({
  sections,
  evidence,
  editSections,
  language,
  readOnly,
  onClose,
}: Props): ReactElement {
  const unusedItems = useMemo(() => {
    const isVisible = createVisibilityCheck(sections);
    return evidence.filter((item) => !isVisible(item));
  }, [sections, evidence]);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [error, setError] = useState<string>();
  const selectedItems = unusedItems.filter(({ id }) => selectedIds.includes(id));

  const addSelectedItems = (): void => {
    const sizeError = getSizeError(addEvidence(sections, selectedItems, language));
    setError(sizeError);
    if (sizeError) return;
    editSections((current) => addEvidence(current, selectedItems, language));
    notify(`Added ${countOf(selectedItems.length, 'item')}.`);
    onClose();
  };

  return (
    <Dialog
      title="Add from evidence"
      onDismiss={onClose}
      actions={
        <>
          {error !== undefined && <Notice tone="error">{error}</Notice>}
          <Button onPress={onClose}>{unusedItems.length > 0 ? 'Cancel' : 'Close'}</Button>
          {unusedItems.length > 0 && (
            <Button
              mode="contained"
              disabled={readOnly || selectedItems.length === 0}
              onPress={addSelectedItems}
            >
              Add to CV
            </Button>
          )}
        </>
      }
    >
      <Muted>
        {unusedItems.length > 0
          ? 'These are not on this CV yet.'
          : 'There is nothing more to add. What you save on the Evidence tab will show here.'}
      </Muted>
      <EvidencePicker
        evidence={unusedItems}
        allEvidence={evidence}
        isSelected={(id) => selectedIds.includes(id)}
        onSelect={(ids, isSelected) => setSelectedIds(toggleIds(selectedIds, ids, isSelected))}
      />
    </Dialog>
  );
}
