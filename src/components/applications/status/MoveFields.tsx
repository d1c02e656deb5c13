import type { ReactElement } from 'react';
import type { MoveResult, MoveValues } from '@/domain/applications/dialogForms';
import type { Bound } from '../../forms/bound.types';
import { DateField } from '../../forms/DateField';
import { TextField } from '../../forms/TextField';
import { OutcomeField } from './OutcomeField';

interface Props extends Pick<Bound<MoveValues, MoveResult>, 'control'> {
  hasOutcome: boolean;
  onSubmit: (() => void) | undefined;
}

export function MoveFields({ control, hasOutcome, onSubmit }: Props): ReactElement {
  return (
    <>
      {hasOutcome && <OutcomeField control={control} name="outcome" />}
      <DateField control={control} name="date" label="Date" onSubmitEditing={onSubmit} />
      <TextField
        control={control}
        name="note"
        label="Note"
        hint="Optional. It shows on the timeline."
        lines={2}
      />
    </>
  );
}
