import type { Application } from '../../types/application.types';
import type { CvSummary } from '../../types/cv.types';

export type MainAction =
  'tailor' | 'finishCv' | 'apply' | 'recordReply' | 'startInterviewing' | 'interview';

/** The detail screen's main action. An offer has its own, and a closed application has none. */
export function getMainAction(
  { status, cvId, interviews = [] }: Application,
  linkedCv?: Pick<CvSummary, 'kind' | 'lastExportedAt'>,
): MainAction | undefined {
  if (status === 'offer' || status === 'closed') return undefined;
  if (status === 'interviewing') return 'interview';
  if (interviews.length > 0) return 'startInterviewing';
  if (status === 'applied') return 'recordReply';
  if (!cvId) return 'tailor';
  return linkedCv?.kind === 'tailored' && !linkedCv.lastExportedAt ? 'finishCv' : 'apply';
}
