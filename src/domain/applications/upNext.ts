import type { Application } from '../../types/application.types';
import { daysAfter } from '../../utils/days';
import type { NextStep } from './nextSteps';
import { bySoonest, datedSteps, pendingSteps, stepOf } from './nextSteps';

const SILENT_AFTER_DAYS = 14;
const SOON_DAYS = 7;

function silenceOf(application: Application, silentSince: string): NextStep[] {
  const { status, statusDate, interviews = [] } = application;
  if (status !== 'applied' && status !== 'interviewing') return [];
  const lastNews = interviews.reduce((last, { date }) => (date > last ? date : last), statusDate);
  return lastNews <= silentSince ? [stepOf(application, 'silence', lastNews)] : [];
}

/** Returns steps in date order. An application yields a silence only if it has no pending step. */
function getNextSteps(applications: readonly Application[], today: string): NextStep[] {
  const silentSince = daysAfter(today, -SILENT_AFTER_DAYS);
  const steps = applications.flatMap((application) => {
    const pending = pendingSteps(application, today);
    return pending.length > 0 ? pending : silenceOf(application, silentSince);
  });
  return steps.sort(bySoonest);
}

/** Any interview, and any other dated step within `SOON_DAYS` days before or after `today`. */
function createUrgencyTest(today: string): (step: NextStep) => boolean {
  const firstDay = daysAfter(today, -SOON_DAYS);
  const lastDay = daysAfter(today, SOON_DAYS);
  return ({ kind, date }) => kind === 'interview' || (date >= firstDay && date <= lastDay);
}

/**
 * Returns the Up next steps in priority order, urgent steps first. Overdue and silent steps sort
 * newest first, so that old applications do not outrank recent ones.
 */
export function getUpNextSteps(applications: readonly Application[], today: string): NextStep[] {
  const tomorrow = daysAfter(today, 1);
  const isUrgent = createUrgencyTest(today);

  const imminent: NextStep[] = [];
  const overdue: NextStep[] = [];
  const soon: NextStep[] = [];
  const longOverdue: NextStep[] = [];
  const silent: NextStep[] = [];
  const later: NextStep[] = [];
  for (const step of getNextSteps(applications, today)) {
    if (step.kind === 'followUp' && step.date > tomorrow) continue;
    if (step.kind === 'silence') silent.push(step);
    else if (step.date < today) (isUrgent(step) ? overdue : longOverdue).push(step);
    else if (step.date <= tomorrow) imminent.push(step);
    else if (isUrgent(step)) soon.push(step);
    else later.push(step);
  }
  return [imminent, overdue.reverse(), soon, longOverdue.reverse(), silent.reverse(), later].flat();
}

export function countUrgentSteps(steps: readonly NextStep[], today: string): number {
  return steps.filter(createUrgencyTest(today)).length;
}

/** Returns the earliest next step, or the expired deadline of an application that is still saved. */
export function getSummaryStep(application: Application, today: string): NextStep | undefined {
  const [nextStep] = getNextSteps([application], today);
  return nextStep ?? datedSteps(application).find(({ kind }) => kind === 'deadline');
}
