import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useQuestionEditor, type QuestionRecords } from '../../hooks/formAnswers/useQuestionEditor';
import { STATEMENT_ID } from '../../types/formAnswer.types';
import { DeleteButton } from '../applications/detail/DeleteButton';
import { ChoiceChips } from '../forms/ChoiceChips';
import { FormDialog } from '../forms/FormDialog';
import { TextField } from '../forms/TextField';

interface Props extends QuestionRecords {
  /** Called after `onClose`. */
  onSaved?: (answerId: string) => void;
  onClose: () => void;
}

const UNIT_OPTIONS = [
  { value: 'words', label: 'Words' },
  { value: 'characters', label: 'Characters' },
] as const;

/** Edits a question and its limit. The supporting statement has only a limit. */
export function QuestionDialog({ onSaved, onClose, ...records }: Props): ReactElement {
  const { applicationId, answer } = records;
  const { editor, buildDeletion } = useQuestionEditor(records, (answerId) => {
    onClose();
    onSaved?.(answerId);
  });
  const { control } = editor.form;
  const { field: unit } = useController({ control, name: 'unit' });
  const isStatement = answer?.id === STATEMENT_ID;
  const questionTitle = answer ? 'Edit question' : 'Add a question';

  const leaveAnswer = (): void => {
    onClose();
    router.dismissTo(`/applications/${applicationId}/answers`);
  };

  return (
    <FormDialog
      title={isStatement ? answer.question : questionTitle}
      editor={editor}
      onClose={onClose}
      secondary={
        buildDeletion && (
          <DeleteButton
            recordLabel={isStatement ? 'statement' : 'question'}
            editor={editor}
            writes={buildDeletion}
            onDeleted={leaveAnswer}
          />
        )
      }
    >
      {!isStatement && (
        <TextField control={control} name="question" label="Question" lines={3} autoFocus />
      )}
      <TextField
        control={control}
        name="limit"
        label="Limit"
        hint="Leave it empty if the form has none."
        inputMode="numeric"
      />
      <ChoiceChips
        label="Limit counted in"
        options={UNIT_OPTIONS}
        value={unit.value}
        onChange={unit.onChange}
      />
    </FormDialog>
  );
}
