import type { ReactElement } from 'react';
import { countContentWords, LETTER_LABELS } from '../../domain/letter/letterText';
import type { LetterEditorState } from '../../hooks/letter/useLetterEditor';
import type { LetterFields } from '../../types/letter.types';
import { countOf } from '../../utils/text';
import { PaneScroller } from '../scrolling/PaneScroller';
import { Input, type InputProps } from '../forms/Input';

interface Props {
  editor: LetterEditorState;
}

export function LetterInputs({ editor }: Props): ReactElement {
  const { autosave, getFieldError, setField, setCursor } = editor;
  const wordCount = countContentWords(autosave.value.body);

  const getInputProps = (field: keyof LetterFields): InputProps => ({
    label: LETTER_LABELS[field],
    value: autosave.value[field],
    error: getFieldError(field),
    readOnly: autosave.readOnly,
    onChangeText: (text) => setField(field, text),
  });

  return (
    <PaneScroller>
      <Input
        {...getInputProps('recipient')}
        hint="Their name and address, a line each."
        lines={1}
        autoCapitalize="words"
      />
      <Input {...getInputProps('subject')} lines={1} />
      <Input
        {...getInputProps('body')}
        hint={
          wordCount > 0
            ? countOf(wordCount, 'word')
            : 'Say why you want this role. Your achievements are under Evidence, ready to insert.'
        }
        lines={10}
        maxLines={24}
        onSelectionChange={({ nativeEvent }) => setCursor(nativeEvent.selection.end)}
      />
    </PaneScroller>
  );
}
