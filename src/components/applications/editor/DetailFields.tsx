import type { ReactElement } from 'react';
import { DateField } from '../../forms/DateField';
import { KEYBOARDS } from '../../forms/keyboards';
import { getNextFieldProps } from '../../forms/nextField';
import { TextField } from '../../forms/TextField';
import { FieldPair } from './FieldPair';
import { RequirementFields } from './RequirementFields';
import type { AdvertFormProps } from './roleForm.types';
import { Suggestions } from './Suggestions';

/** The optional fields that an advert can fill in. */
export function DetailFields(props: AdvertFormProps): ReactElement {
  const { form } = props;
  const { control } = form;
  return (
    <>
      <FieldPair>
        <Suggestions {...props} name="location">
          <TextField
            control={control}
            name="location"
            label="Location"
            autoCapitalize="words"
            {...getNextFieldProps(form, 'salaryNote')}
          />
        </Suggestions>
        <Suggestions {...props} name="salaryNote">
          <TextField control={control} name="salaryNote" label="Salary note" />
        </Suggestions>
      </FieldPair>
      <FieldPair>
        <Suggestions {...props} name="deadline">
          <DateField control={control} name="deadline" label="Deadline" />
        </Suggestions>
        <TextField
          control={control}
          name="url"
          label="Link"
          {...KEYBOARDS.link}
          {...getNextFieldProps(form, 'requirements')}
        />
      </FieldPair>
      <RequirementFields form={form} />
    </>
  );
}
