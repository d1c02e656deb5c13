import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinBodyLines } from '../../domain/cv/body';
import { confirm } from '../../hooks/feedback';
import { DISCARD_QUESTION } from '../../hooks/useEditor';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { Input } from '../forms/Input';
import { Dialog } from '../overlays/Dialog';

interface Props {
  initialText: string;
  /** Offered as a replacement for the whole text. */
  evidenceText?: string;
  readOnly: boolean;
  onSave: (text: string) => void;
  onClose: () => void;
  /** What the user needs to see while they reword the line. */
  children: ReactNode;
}

/**
 * Edits one line that was pointed out. It is modal, so that the document is neither exported nor
 * changed by another remedy while the typed text is unsaved.
 */
export function WordingDialog({
  initialText,
  evidenceText,
  readOnly,
  onSave,
  onClose,
  children,
}: Props): ReactElement {
  const [text, setText] = useState(initialText);

  const cancelEdit = async (): Promise<void> => {
    if (text === initialText || (await confirm(DISCARD_QUESTION))) onClose();
  };
  const saveText = (): void => {
    onClose();
    onSave(joinBodyLines(text));
  };

  return (
    <Dialog
      title="Edit the wording"
      onDismiss={() => void cancelEdit()}
      actions={
        <>
          <Button onPress={() => void cancelEdit()}>Cancel</Button>
          <Button mode="contained" disabled={readOnly} onPress={saveText}>
            Save
          </Button>
        </>
      }
    >
      {children}
      <Input
        label="Your wording"
        value={text}
        lines={2}
        autoFocus
        readOnly={readOnly}
        onChangeText={setText}
      />
      {evidenceText !== undefined && evidenceText !== text && (
        <View style={arrange.wrap}>
          <Button compact disabled={readOnly} onPress={() => setText(evidenceText)}>
            Use evidence
          </Button>
        </View>
      )}
    </Dialog>
  );
}
