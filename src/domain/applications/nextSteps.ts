import type { Application, Interview } from '../../types/application.types';
import { compareText } from './compareText';

export interface NextStep {
  /** Stays the same when the date moves, so that a calendar can update its entry. */
  key: string;
  kind: 'deadline' | 'interview' | 'followUp' | 'silence';
  application: Application;
  /** When it is due or, for a silence, when it began. */
  date: string;
  interview?: Interview;
}

export function stepOf(
  application: Application,
  kind: NextStep['kind'],
  date: string,
  interview?: Interview,
): NextStep {
  return { key: `${application.id}-${interview?.id ?? kind}`, kind, application, date, interview };
}

export function bySoonest(a: NextStep, b: NextStep): number {
  return (
    compareText(a.date, b.date) || compareText(a.interview?.time ?? '', b.interview?.time ?? '')
  );
}

/** All that an application has on the calendar. A deadline matters only until applying. */
export function datedSteps(application: Application): NextStep[] {
  const { status, deadline, followUpDate, interviews = [] } = application;
  const steps = interviews.map((each) => stepOf(application, 'interview', each.date, each));
  if (deadline && status === 'saved') steps.push(stepOf(application, 'deadline', deadline));
  if (followUpDate) steps.push(stepOf(application, 'followUp', followUpDate));
  return steps.sort(bySoonest);
}

/** A follow-up stays due until it is dealt with; the others pass. */
export function pendingSteps(application: Application, today: string): NextStep[] {
  if (application.status === 'closed') return [];
  return datedSteps(application).filter(({ kind, date }) => kind === 'followUp' || date >= today);
}
