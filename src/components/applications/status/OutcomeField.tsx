import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { OUTCOME_LABELS } from '@/domain/applications/statuses';
import { OUTCOMES, type Outcome } from '@/types/application.types';
import type { Bound } from '../../forms/bound.types';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { FieldNote } from '../../forms/FieldNote';

const OPTIONS = OUTCOMES.map((value) => ({ value, label: OUTCOME_LABELS[value] }));

const OUTCOME_HINTS: Record<Outcome, string> = {
  accepted: 'You took the offer.',
  declined: 'You turned the offer down.',
  rejected: 'The employer said no.',
  withdrawn: 'You decided not to go on.',
  noReply: 'You never heard back.',
};

export function OutcomeField<Values extends FieldValues, Output>(
  props: Bound<Values, Output>,
): ReactElement {
  const { field, fieldState } = useController(props);
  const outcome: Outcome | undefined = field.value;
  return (
    <View>
      <ChoiceChips
        label="Why it closed"
        options={OPTIONS}
        value={outcome}
        onChange={field.onChange}
      />
      <FieldNote
        error={fieldState.error?.message}
        hint={outcome ? OUTCOME_HINTS[outcome] : 'Choose the reason.'}
      />
    </View>
  );
}
