import type { Application } from '../../types/application.types';
import { pendingSteps, type NextStep } from '../applications/nextSteps';

/** Returns every interview on the earliest interview date from `today` on, sorted by time. */
export function getNextInterviews(application: Application, today: string): NextStep[] {
  const interviews = pendingSteps(application, today).filter(({ kind }) => kind === 'interview');
  return interviews.filter(({ date }) => date === interviews[0]?.date);
}
