import type { ReactElement } from 'react';
import type { Clock } from '@/domain/applications/clock';
import { hasStepEnded, type NextStep } from '@/domain/applications/nextSteps';
import { describeInterview, describeStep } from '@/domain/applications/stepWording';
import { Row } from '../../controls/Row';
import { StepActions } from './StepActions';
import { getStepStyle } from './stepStyles';

interface Props {
  step: NextStep;
  clock: Clock;
  onPress: () => void;
}

/** A step on the screens of its own application. */
export function StepRow({ step, clock, onPress }: Props): ReactElement {
  const title = describeStep(step, clock.today);
  const subtitle =
    step.kind === 'debrief'
      ? 'Write a debrief while it is fresh.'
      : step.interview && describeInterview(step.interview);
  if (step.kind === 'interview' && hasStepEnded(step, clock)) {
    return <Row title={title} subtitle={subtitle} icon="check" onPress={onPress} />;
  }
  return (
    <Row
      title={title}
      subtitle={subtitle}
      {...getStepStyle(step, clock.today)}
      onPress={onPress}
      trailing={<StepActions step={step} stepLabel={title} />}
    />
  );
}
