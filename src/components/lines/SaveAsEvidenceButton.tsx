import type { ReactElement } from 'react';
import type { DocumentEditing } from '../../hooks/lines/useLineEditor';
import { useSaveAsEvidence } from '../../hooks/lines/useSaveAsEvidence';
import type { LineSection } from '../../domain/lines/lineEvidence';
import type { Line } from '../../types/line.types';
import { IconButton } from '../controls/IconButton';

interface Props {
  editing: DocumentEditing;
  section: LineSection;
  line: Line;
}

export function SaveAsEvidenceButton({ editing, section, line }: Props): ReactElement {
  const { saveAsEvidence, isBlocked } = useSaveAsEvidence(editing);
  return (
    <IconButton
      icon="bookmark-plus-outline"
      label={`Save as evidence: ${line.text}`}
      disabled={isBlocked}
      onPress={() => void saveAsEvidence(section, line)}
    />
  );
}
