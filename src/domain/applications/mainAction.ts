import type { Application } from '../../types/application.types';

export type MainAction = 'tailor' | 'apply' | 'recordReply' | 'startInterviewing' | 'interview';

/** The detail screen's main action. An offer has its own, and a closed application has none. */
export function getMainAction({
  status,
  cvId,
  interviews = [],
}: Application): MainAction | undefined {
  if (status === 'offer' || status === 'closed') return undefined;
  if (status === 'interviewing') return 'interview';
  if (interviews.length > 0) return 'startInterviewing';
  if (status === 'applied') return 'recordReply';
  return cvId ? 'apply' : 'tailor';
}
