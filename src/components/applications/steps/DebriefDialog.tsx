import type { ReactElement } from 'react';
import { useDebriefEditor } from '@/hooks/applications/useDebriefEditor';
import type { Application, Interview } from '@/types/application.types';
import { formatDay } from '@/utils/days';
import { joinDetails } from '@/utils/text';
import { Muted } from '../../display/Muted';
import { FormDialog } from '../../forms/FormDialog';
import { TextField } from '../../forms/TextField';

interface Props {
  application: Application;
  interview: Interview;
  onClose: () => void;
}

export const DEBRIEF_HINT = 'What they asked, what you learnt, and what happens next.';

export function DebriefDialog({ application, interview, onClose }: Props): ReactElement {
  const editor = useDebriefEditor(application, interview, onClose);
  const summary = [application.employer, interview.round, formatDay(interview.date)];
  const { control } = editor.form;
  return (
    <FormDialog title="How did it go?" editor={editor} onClose={onClose}>
      <Muted numberOfLines={2}>{joinDetails(...summary)}</Muted>
      <TextField
        control={control}
        name="debrief"
        label="Debrief"
        hint={DEBRIEF_HINT}
        lines={4}
        autoFocus
      />
      <TextField control={control} name="people" label="People you met" autoCapitalize="words" />
    </FormDialog>
  );
}
