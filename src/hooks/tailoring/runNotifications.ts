import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { explainAiProblem, type AiProblem } from '../../domain/tailoring/aiProblems';
import { notify } from '../feedback';

const mutedCvIds = new Set<string>();

/** Suppresses `notifyRunResult` for `cvId` while the calling screen has focus. */
export function useMuteRunNotifications(cvId: string): void {
  useFocusEffect(
    useCallback(() => {
      mutedCvIds.add(cvId);
      return () => mutedCvIds.delete(cvId);
    }, [cvId]),
  );
}

/** Shows a snackbar that links to the review, for a run that ended after the user left it. */
export function notifyRunResult(cvId: string, problem: AiProblem | undefined): void {
  if (mutedCvIds.has(cvId)) return;
  notify(problem ? explainAiProblem(problem) : 'Your suggestions are ready.', {
    label: problem ? 'View' : 'Review',
    onPress: () => router.navigate(`/cvs/${cvId}/review`),
  });
}
