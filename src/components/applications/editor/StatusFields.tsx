import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { getStatusRank } from '@/domain/applications/stages';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import { STATUSES, type Status } from '@/types/application.types';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { DateField } from '../../forms/DateField';
import { Heading } from '../../display/Heading';
import { OutcomeField } from '../status/OutcomeField';
import { FieldPair } from './FieldPair';
import type { RoleFormProps } from './roleForm.types';

const OPTIONS = STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));

const STATUS_DATE_HINTS: Record<Status, string> = {
  saved: 'The day you found it.',
  applied: 'The day you applied.',
  interviewing: 'The day you were invited.',
  offer: 'The day the offer came.',
  closed: 'The day it closed.',
};

function isAfterApplied(status: Status): boolean {
  return getStatusRank(status) > getStatusRank('applied');
}

/** The initial status of a new application, with its dates and outcome. */
export function StatusFields({ form }: RoleFormProps): ReactElement {
  const { control } = form;
  const { field } = useController({ control, name: 'status' });

  const changeStatus = (status: Status): void => {
    field.onChange(status);
    // Clears `appliedDate` when it is hidden, so that it cannot fail validation.
    if (!isAfterApplied(status)) form.setValue('appliedDate', '');
  };

  return (
    <>
      <View>
        <Heading variant="titleSmall">Status</Heading>
        <ChoiceChips label="Status" options={OPTIONS} value={field.value} onChange={changeStatus} />
      </View>
      {field.value === 'closed' && (
        <View>
          <Heading variant="titleSmall">Why did it close?</Heading>
          <OutcomeField control={control} name="outcome" />
        </View>
      )}
      <FieldPair>
        <DateField
          control={control}
          name="statusDate"
          label="Status date"
          hint={STATUS_DATE_HINTS[field.value]}
        />
        {isAfterApplied(field.value) && (
          <DateField
            control={control}
            name="appliedDate"
            label="Date applied"
            hint="Optional. Progress counts by it."
          />
        )}
      </FieldPair>
    </>
  );
}
