import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { joinBodyLines } from '../../domain/cv/body';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { Input } from '../forms/Input';

interface Props {
  initialText: string;
  /** Offered as a replacement for the whole text. */
  evidenceText?: string;
  readOnly: boolean;
  onSave: (text: string) => void;
  onCancel: () => void;
}

/** Edits one line without leaving the dialog that pointed it out. */
export function WordingForm({
  initialText,
  evidenceText,
  readOnly,
  onSave,
  onCancel,
}: Props): ReactElement {
  const [text, setText] = useState(initialText);
  return (
    <>
      <Input
        label="Your wording"
        value={text}
        lines={2}
        autoFocus
        readOnly={readOnly}
        onChangeText={setText}
      />
      <View style={arrange.actions}>
        {evidenceText !== undefined && (
          <Button compact disabled={readOnly} onPress={() => setText(evidenceText)}>
            Use evidence
          </Button>
        )}
        <Button compact onPress={onCancel}>
          Cancel
        </Button>
        <Button
          mode="contained-tonal"
          disabled={readOnly}
          onPress={() => onSave(joinBodyLines(text))}
        >
          Save
        </Button>
      </View>
    </>
  );
}
