import type { ReviewedJob } from '../../types/ai.types';
import { getReviewPath, notifyRunResult } from './runNotifications';
import { useAiRuns, type AiRuns } from './useAiRuns';

export function useTailorRuns(subjectId: string | undefined, job: ReviewedJob = 'tailor'): AiRuns {
  return useAiRuns(job, subjectId, (problem) => {
    if (subjectId) notifyRunResult(getReviewPath(subjectId, job), problem);
  });
}
