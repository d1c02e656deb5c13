import type { Application } from '../../types/application.types';
import { daysAfter } from '../../utils/days';
import type { NextStep } from './nextSteps';
import { bySoonest, pendingSteps, stepOf } from './nextSteps';

const SILENT_AFTER_DAYS = 14;
const SOON_DAYS = 7;

function silenceOf(application: Application, silentSince: string): NextStep[] {
  const { status, statusDate, interviews = [] } = application;
  if (status !== 'applied' && status !== 'interviewing') return [];
  const lastNews = interviews.reduce((last, { date }) => (date > last ? date : last), statusDate);
  return lastNews <= silentSince ? [stepOf(application, 'silence', lastNews)] : [];
}

/**
 * What needs doing, most pressing first. Of what is overdue or silent the freshest leads, so that
 * a hundred old applications cannot bury tomorrow's interview or the one still worth chasing.
 */
export function upNext(applications: readonly Application[], today: string): NextStep[] {
  const silentSince = daysAfter(today, -SILENT_AFTER_DAYS);
  const tomorrow = daysAfter(today, 1);
  const endOfSoon = daysAfter(today, SOON_DAYS);
  const steps = applications.flatMap((application) => {
    const pending = pendingSteps(application, today);
    return pending.length > 0 ? pending : silenceOf(application, silentSince);
  });

  const imminent: NextStep[] = [];
  const overdue: NextStep[] = [];
  const soon: NextStep[] = [];
  const silent: NextStep[] = [];
  const later: NextStep[] = [];
  for (const step of steps.sort(bySoonest)) {
    if (step.kind === 'silence') silent.push(step);
    else if (step.date < today) overdue.push(step);
    else if (step.date <= tomorrow) imminent.push(step);
    else if (step.date <= endOfSoon) soon.push(step);
    else if (step.kind !== 'followUp') later.push(step);
  }
  return [imminent, overdue.reverse(), soon, silent.reverse(), later].flat();
}
