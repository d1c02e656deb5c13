import { useState, type ReactElement } from 'react';
import { countContentWords } from '../../domain/letter/letterParts';
import { confirm, notify } from '../../hooks/feedback';
import type { EarlierLetter } from '../../hooks/letter/useEarlierLetters';
import type { LetterEditorState } from '../../hooks/letter/useLetterEditor';
import { useCorrections } from '../../hooks/lines/useCorrections';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { Input, type InputProps } from '../forms/Input';
import { LineList } from '../lines/LineList';
import { LineToolbar } from '../lines/LineToolbar';
import { PaneScroller } from '../scrolling/PaneScroller';
import { ReviewLink } from '../tailoring/ReviewLink';
import { EarlierLetterDialog } from './EarlierLetterDialog';
import { LanguageNotice } from './LanguageNotice';
import { LetterTools } from './LetterTools';
import { ProseNotices } from './ProseNotices';
import { StartPanel } from './StartPanel';

interface Props {
  applicationId: string;
  editor: LetterEditorState;
}

/** In a blank letter, the line after the greeting and one blank line. */
const FIRST_PARAGRAPH_INDEX = 2;

const REPLACE_QUESTION = {
  title: 'Replace this letter?',
  message: 'Undo brings your text back for as long as the letter is open.',
  confirmLabel: 'Replace',
  destructive: true,
};

export function LetterInputs({ applicationId, editor }: Props): ReactElement {
  const { autosave, snapshot, getFieldError, setField, sections, lineEditor } = editor;
  const wordCount = countContentWords(autosave.value.lines, snapshot.letterhead.name);
  const isBlank = wordCount === 0;
  const review = useCorrections(useDebouncedValue(sections), lineEditor);
  const [isChoosingLetter, setIsChoosingLetter] = useState(false);

  const writeDraft = async (): Promise<void> => {
    if (isBlank || (await confirm(REPLACE_QUESTION))) editor.applyFirstDraft();
  };
  const copyLetter = async (earlier: EarlierLetter): Promise<void> => {
    setIsChoosingLetter(false);
    if (!isBlank && !(await confirm(REPLACE_QUESTION))) return;
    editor.applyEarlierLetter(earlier);
    notify('Names replaced. Check that your reasons are true of this job.');
  };
  const startActions = {
    onWriteDraft: () => void writeDraft(),
    onChooseLetter: () => setIsChoosingLetter(true),
  };

  const getInputProps = (field: 'recipient' | 'subject'): Omit<InputProps, 'label'> => ({
    value: autosave.value[field],
    error: getFieldError(field),
    readOnly: autosave.readOnly,
    onChangeText: (text) => setField(field, text),
  });

  return (
    <LineToolbar
      editor={lineEditor}
      sections={sections}
      documentTools={
        isBlank ? undefined : (
          <LetterTools
            applicationId={applicationId}
            editor={editor}
            wordCount={wordCount}
            {...startActions}
          />
        )
      }
    >
      <PaneScroller>
        {isBlank && <StartPanel disabled={autosave.readOnly} {...startActions} />}
        <ReviewLink applicationId={applicationId} />
        <LanguageNotice editor={editor} />
        <ProseNotices editor={editor} review={review} noun="letter" />
        <Input
          {...getInputProps('recipient')}
          label="Recipient"
          hint="Their name and address, a line each."
          lines={1}
          autoCapitalize="words"
        />
        <Input {...getInputProps('subject')} label="Subject" lines={1} />
        <LineList
          editor={lineEditor}
          section={sections[0]}
          label="Letter"
          isProse
          placeholder={isBlank ? 'Or write your own here' : undefined}
          placeholderIndex={FIRST_PARAGRAPH_INDEX}
          error={getFieldError('lines')}
          flags={review.flags}
        />
      </PaneScroller>
      {isChoosingLetter && (
        <EarlierLetterDialog
          applicationId={applicationId}
          onChoose={(earlier) => void copyLetter(earlier)}
          onClose={() => setIsChoosingLetter(false)}
        />
      )}
    </LineToolbar>
  );
}
