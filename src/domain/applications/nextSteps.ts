import type { Application, Interview } from '../../types/application.types';
import { compareText } from '../../utils/text';
import { hasInterviewEnded } from '../interview/interviewTimes';
import type { Clock } from './clock';

export interface NextStep {
  /** Stays the same when the date moves, so that a calendar can update its entry. */
  key: string;
  kind: 'deadline' | 'interview' | 'followUp' | 'offerReply' | 'debrief' | 'silence';
  application: Application;
  /** When it is due. A silence has the day on which it began, and a debrief its interview's day. */
  date: string;
  interview?: Interview;
}

export function createStep(
  application: Application,
  kind: NextStep['kind'],
  date: string,
  interview?: Interview,
): NextStep {
  return { key: `${application.id}-${interview?.id ?? kind}`, kind, application, date, interview };
}

export function compareSteps(a: NextStep, b: NextStep): number {
  return (
    compareText(a.date, b.date) || compareText(a.interview?.time ?? '', b.interview?.time ?? '')
  );
}

/** All that an application has on the calendar. A deadline or a reply date ends with its status. */
export function getDatedSteps(application: Application): NextStep[] {
  const { status, deadline, followUpDate, offer, interviews = [] } = application;
  const steps = interviews.map((each) => createStep(application, 'interview', each.date, each));
  if (deadline && status === 'saved') steps.push(createStep(application, 'deadline', deadline));
  if (followUpDate && status !== 'closed')
    steps.push(createStep(application, 'followUp', followUpDate));
  if (offer?.replyByDate && status === 'offer') {
    steps.push(createStep(application, 'offerReply', offer.replyByDate));
  }
  return steps.sort(compareSteps);
}

/** A follow-up and a reply to an offer stay due until they are made. Other steps expire. */
export function canBeOverdue({ kind }: NextStep): boolean {
  return kind === 'followUp' || kind === 'offerReply';
}

export function getPendingSteps(application: Application, today: string): NextStep[] {
  if (application.status === 'closed') return [];
  return getDatedSteps(application).filter((step) => canBeOverdue(step) || step.date >= today);
}

/** Only an interview ends during its day. */
export function hasStepEnded({ interview }: NextStep, clock: Clock): boolean {
  return interview !== undefined && hasInterviewEnded(interview, clock);
}
