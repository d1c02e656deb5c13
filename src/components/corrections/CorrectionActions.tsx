import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Correction } from '../../domain/corrections/findCorrections';
import { getRemedy } from '../../domain/corrections/remedies';
import { correctLine, declineCorrections } from '../../domain/corrections/resolveCorrections';
import type { DocumentEditing } from '../../hooks/lines/useLineEditor';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { WordingDialog } from './WordingDialog';

interface Props {
  correction: Correction;
  editing: DocumentEditing;
  /** Shown above the line while it is edited. */
  evidenceChange: ReactNode;
}

export function CorrectionActions({ correction, editing, evidenceChange }: Props): ReactElement {
  const { editSections, correctSections = editSections, readOnly } = editing;
  const [isEditing, setIsEditing] = useState(false);
  const remedy = getRemedy(correction, editing);

  return (
    <View style={arrange.actions}>
      <Button
        compact
        disabled={readOnly}
        onPress={() => editSections((sections) => declineCorrections(sections, [correction]))}
      >
        Keep mine
      </Button>
      {correction.target === 'line' && (
        <Button
          compact={Boolean(remedy)}
          mode={remedy ? 'text' : 'contained-tonal'}
          disabled={readOnly}
          onPress={() => setIsEditing(true)}
        >
          Edit
        </Button>
      )}
      {remedy && (
        <Button
          mode="contained-tonal"
          disabled={readOnly}
          onPress={() => correctSections(remedy.apply)}
        >
          {remedy.label}
        </Button>
      )}
      {isEditing && correction.target === 'line' && (
        <WordingDialog
          initialText={correction.proposedText || correction.line.text}
          evidenceText={correction.evidenceText}
          readOnly={readOnly}
          onSave={(text) =>
            correctSections((sections) => correctLine(sections, correction, text, editing))
          }
          onClose={() => setIsEditing(false)}
        >
          {evidenceChange}
        </WordingDialog>
      )}
    </View>
  );
}
