import type { ComponentType, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { EvidenceKind } from '../../types/evidence.types';
import { AchievementInputs } from './AchievementInputs';
import { CourseInputs } from './CourseInputs';
import { EducationInputs } from './EducationInputs';
import { ExperienceInputs } from './ExperienceInputs';
import type { InputsProps } from './inputs.types';
import { NameInputs } from './NameInputs';

const INPUTS_BY_KIND: Record<EvidenceKind, ComponentType<InputsProps>> = {
  experience: ExperienceInputs,
  achievement: AchievementInputs,
  education: EducationInputs,
  course: CourseInputs,
  skill: NameInputs,
  tool: NameInputs,
};

/** Renders the inputs for the form's current `kind`. */
export function EvidenceInputs(props: InputsProps): ReactElement {
  const kind = useWatch({ control: props.form.control, name: 'kind' });
  const Inputs = INPUTS_BY_KIND[kind];
  return <Inputs {...props} />;
}
