import { useState, type ReactElement } from 'react';
import type { CvEditing } from '@/hooks/cv/useCvEditor';
import type { DocumentEditing } from '@/hooks/lines/useLineEditor';
import type { CvSection } from '@/types/cv.types';
import type { Evidence } from '@/types/evidence.types';
import { AddSectionMenu } from './AddSectionMenu';
import { AddEvidenceDialog } from './AddEvidenceDialog';
import { ReorderDialog } from './ReorderDialog';
import { ToolbarButton } from './ToolbarButton';

interface Props extends Pick<CvEditing, 'addSection'> {
  editing: DocumentEditing;
  sections: CvSection[];
  evidence: readonly Evidence[];
}

/** The toolbar buttons that add and reorder sections, with their dialogs. */
export function SectionTools({ sections, evidence, addSection, editing }: Props): ReactElement {
  const [openDialog, setOpenDialog] = useState<'evidence' | 'reorder'>();
  const dialogProps = { ...editing, sections, onClose: () => setOpenDialog(undefined) };
  const disabled = editing.readOnly;
  return (
    <>
      <ToolbarButton
        icon="playlist-plus"
        label="Evidence"
        aria-label="Add from evidence"
        disabled={disabled}
        onPress={() => setOpenDialog('evidence')}
      />
      <AddSectionMenu sections={sections} disabled={disabled} onAdd={addSection} />
      <ToolbarButton
        icon="swap-vertical"
        label="Reorder"
        disabled={disabled || sections.length < 2}
        onPress={() => setOpenDialog('reorder')}
      />
      {openDialog === 'evidence' && <AddEvidenceDialog evidence={evidence} {...dialogProps} />}
      {openDialog === 'reorder' && <ReorderDialog {...dialogProps} />}
    </>
  );
}
