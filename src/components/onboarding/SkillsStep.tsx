import type { ReactElement } from 'react';
import { TextField } from '../forms/TextField';
import type { StepProps } from './steps.types';

export function SkillsStep({ form: { control } }: StepProps): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="skills"
        label="Skills"
        hint="Such as “Cash handling, Excel”."
        lines={2}
      />
      <TextField
        control={control}
        name="languages"
        label="Languages"
        hint="Such as “English (native), Polish (B2)”."
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="courses"
        label="Certificates and licences"
        hint="One a line, such as “First Aid at Work”."
        lines={2}
      />
      <TextField
        control={control}
        name="profile.summary"
        label="About you"
        hint="A sentence or two for the top of your CV."
        lines={2}
      />
    </>
  );
}
