import type { ReactElement } from 'react';
import { EntryList } from './EntryList';
import { JobInputs } from './JobInputs';
import type { StepProps } from './steps.types';

export function ExperienceStep({ form }: StepProps): ReactElement {
  return (
    <EntryList form={form} name="jobs" noun="Experience">
      {(index) => <JobInputs form={form} index={index} />}
    </EntryList>
  );
}
