import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { explainAiProblem, type AiProblem } from '../../domain/tailoring/aiProblems';
import type { ReviewedJob } from '../../types/ai.types';
import { notify } from '../feedback';

const mutedPaths = new Set<string>();

export function getReviewPath(subjectId: string, job: ReviewedJob): string {
  return job === 'tailor' ? `/cvs/${subjectId}/review` : `/applications/${subjectId}/letter/review`;
}

/** Suppresses `notifyRunResult` for one document while the calling screen has focus. */
export function useMuteRunNotifications(subjectId: string, job: ReviewedJob = 'tailor'): void {
  const reviewPath = getReviewPath(subjectId, job);
  useFocusEffect(
    useCallback(() => {
      mutedPaths.add(reviewPath);
      return () => mutedPaths.delete(reviewPath);
    }, [reviewPath]),
  );
}

/** Shows a snackbar that links to the review, for a run that ended after the user left it. */
export function notifyRunResult(reviewPath: string, problem: AiProblem | undefined): void {
  if (mutedPaths.has(reviewPath)) return;
  notify(problem ? explainAiProblem(problem) : 'Your suggestions are ready.', {
    label: problem ? 'View' : 'Review',
    onPress: () => router.navigate(reviewPath),
  });
}
