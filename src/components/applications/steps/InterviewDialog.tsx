import type { ReactElement } from 'react';
import { useInterviewEditor } from '@/hooks/applications/useInterviewEditor';
import { useToday } from '@/hooks/applications/useToday';
import type { Application, Interview } from '@/types/application.types';
import { DateField } from '../../forms/DateField';
import { FormDialog } from '../../forms/FormDialog';
import { getNextFieldProps } from '../../forms/nextField';
import { TextField } from '../../forms/TextField';
import { TimeField } from '../../forms/TimeField';
import { DeleteButton } from '../detail/DeleteButton';
import { DEBRIEF_HINT } from './DebriefDialog';

interface Props {
  application: Application;
  /** Undefined for a new interview. */
  interview?: Interview;
  focusQuestions?: boolean;
  onClose: () => void;
}

export function InterviewDialog({
  application,
  interview,
  focusQuestions,
  onClose,
}: Props): ReactElement {
  const today = useToday();
  const { editor, buildDeletion } = useInterviewEditor(application, interview?.id, onClose);
  const { control } = editor.form;
  const canDebrief = interview && (interview.date <= today || Boolean(interview.debrief));

  return (
    <FormDialog
      title={interview ? 'Edit interview' : 'Add an interview'}
      editor={editor}
      onClose={onClose}
      secondary={
        buildDeletion && (
          <DeleteButton
            recordLabel="interview"
            editor={editor}
            writes={buildDeletion}
            onDeleted={onClose}
          />
        )
      }
    >
      <DateField control={control} name="date" label="Date" />
      <TimeField
        control={control}
        name="time"
        label="Time"
        hint="Optional. In your own time zone."
      />
      <TextField
        control={control}
        name="place"
        label="Place or link"
        {...getNextFieldProps(editor.form, 'round')}
      />
      <TextField
        control={control}
        name="round"
        label="Round"
        placeholder="Phone screen, second round…"
        {...getNextFieldProps(editor.form, 'people')}
      />
      <TextField
        control={control}
        name="people"
        label="People"
        autoCapitalize="words"
        {...getNextFieldProps(editor.form, 'questions')}
      />
      <TextField
        control={control}
        name="questions"
        label="Questions to ask"
        hint="They show in your interview notes."
        lines={2}
        autoFocus={focusQuestions}
      />
      {canDebrief && (
        <TextField control={control} name="debrief" label="Debrief" hint={DEBRIEF_HINT} lines={2} />
      )}
    </FormDialog>
  );
}
