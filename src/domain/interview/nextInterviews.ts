import type { Application } from '../../types/application.types';
import type { Clock } from '../applications/clock';
import { getDatedSteps, hasStepEnded, type NextStep } from '../applications/nextSteps';

/** Returns the interviews that have not ended on the earliest day that has any, sorted by time. */
export function getNextInterviews(application: Application, clock: Clock): NextStep[] {
  if (application.status === 'closed') return [];
  const steps = getDatedSteps(application).filter(
    (step) => step.interview && !hasStepEnded(step, clock),
  );
  return steps.filter(({ date }) => date === steps[0]?.date);
}

/** Returns the interviews that have ended, the latest first. */
export function getPastInterviews(application: Application, clock: Clock): NextStep[] {
  return getDatedSteps(application)
    .filter((step) => hasStepEnded(step, clock))
    .reverse();
}
