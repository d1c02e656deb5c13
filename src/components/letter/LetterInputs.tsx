import type { ReactElement } from 'react';
import { countContentWords, LETTER_LABELS } from '../../domain/letter/letterText';
import type { LetterEditorState } from '../../hooks/letter/useLetterEditor';
import { useCorrections } from '../../hooks/lines/useCorrections';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { countOf } from '../../utils/text';
import { CorrectionsNotice } from '../corrections/CorrectionsNotice';
import { LineList } from '../lines/LineList';
import { LineToolbar } from '../lines/LineToolbar';
import { PaneScroller } from '../scrolling/PaneScroller';
import { Input, type InputProps } from '../forms/Input';

interface Props {
  editor: LetterEditorState;
}

/** In a blank letter, the line after the greeting and one blank line. */
const FIRST_PARAGRAPH_INDEX = 2;

export function LetterInputs({ editor }: Props): ReactElement {
  const { autosave, getFieldError, setField, sections, lineEditor } = editor;
  const wordCount = countContentWords(autosave.value.lines);
  const review = useCorrections(useDebouncedValue(sections), lineEditor);

  const getInputProps = (field: 'recipient' | 'subject'): InputProps => ({
    label: LETTER_LABELS[field],
    value: autosave.value[field],
    error: getFieldError(field),
    readOnly: autosave.readOnly,
    onChangeText: (text) => setField(field, text),
  });

  return (
    <LineToolbar editor={lineEditor} sections={sections}>
      <PaneScroller>
        <CorrectionsNotice review={review} editing={lineEditor} noun="letter" />
        <Input
          {...getInputProps('recipient')}
          hint="Their name and address, a line each."
          lines={1}
          autoCapitalize="words"
        />
        <Input {...getInputProps('subject')} lines={1} />
        <LineList
          editor={lineEditor}
          section={sections[0]}
          label={LETTER_LABELS.lines}
          isProse
          placeholder={wordCount === 0 ? 'Write your letter here' : undefined}
          placeholderIndex={FIRST_PARAGRAPH_INDEX}
          error={getFieldError('lines')}
          hint={
            wordCount > 0
              ? countOf(wordCount, 'word')
              : 'Say why you want this role. Your achievements are under Evidence, ready to insert.'
          }
        />
      </PaneScroller>
    </LineToolbar>
  );
}
