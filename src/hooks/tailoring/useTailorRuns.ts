import { notifyRunResult } from './runNotifications';
import { useAiRuns, type AiRuns } from './useAiRuns';

export function useTailorRuns(cvId: string | undefined): AiRuns {
  return useAiRuns('tailor', cvId, (problem) => {
    if (cvId) notifyRunResult(cvId, problem);
  });
}
