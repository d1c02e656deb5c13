import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { CvEditing } from '@/hooks/cv/useCvEditor';
import type { DocumentEditing } from '@/hooks/lines/useLineEditor';
import type { CvSection } from '@/types/cv.types';
import type { Evidence } from '@/types/evidence.types';
import { AddSectionMenu } from './AddSectionMenu';
import { AddEvidenceDialog } from './AddEvidenceDialog';
import { ReorderDialog } from './ReorderDialog';
import { ToolbarButton } from './ToolbarButton';

interface Props extends Pick<CvEditing, 'addSection'> {
  cvId: string;
  editing: DocumentEditing;
  sections: CvSection[];
  evidence: readonly Evidence[];
}

/** In a narrower window, the label would wrap the toolbar. */
const MIN_WIDTH_FOR_LABEL = { reorder: 360, history: 410 };

/** The toolbar buttons for the whole CV, with their dialogs. */
export function SectionTools({
  cvId,
  sections,
  evidence,
  addSection,
  editing,
}: Props): ReactElement {
  const [openDialog, setOpenDialog] = useState<'evidence' | 'reorder'>();
  const dialogProps = { ...editing, sections, onClose: () => setOpenDialog(undefined) };
  const { width } = useWindowDimensions();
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
        isIconOnly={width < MIN_WIDTH_FOR_LABEL.reorder}
        disabled={disabled || sections.length < 2}
        onPress={() => setOpenDialog('reorder')}
      />
      <ToolbarButton
        icon="history"
        label="History"
        isIconOnly={width < MIN_WIDTH_FOR_LABEL.history}
        onPress={() => router.push(`/cvs/${cvId}/history`)}
      />
      {openDialog === 'evidence' && <AddEvidenceDialog evidence={evidence} {...dialogProps} />}
      {openDialog === 'reorder' && <ReorderDialog {...dialogProps} />}
    </>
  );
}
