import { collections } from '../../domain/records/collections';
import type { AiProblem } from '../../domain/tailoring/aiProblems';
import type { SentRequest } from '../../domain/tailoring/runProgress';
import { followUpRun, requestRun } from '../../services/ai/aiCalls';
import { useAiRequestsStore } from '../../store/aiRequestsStore';
import { getUserId } from '../../store/sessionStore';
import { refreshCollection } from '../../sync/records';
import type { RunRequest } from '../../types/ai.types';
import { notify } from '../feedback';
import { useSession } from '../useSession';

interface AiRequestState {
  /** The request that is in flight or has failed. A successful request is cleared. */
  lastRequest: SentRequest | undefined;
  /**
   * Does nothing while a request is in flight, so a double tap is one run. `onSettled` is skipped
   * if the request was cancelled from this device or the user has signed out.
   */
  sendRequest: (request: RunRequest, onSettled?: (problem?: AiProblem) => void) => Promise<void>;
  cancelRun: (runId: string) => Promise<void>;
  clearRequest: () => void;
}

/** Tracks this device's AI request for the CV or application at `documentPath`. */
export function useAiRequest(documentPath: string): AiRequestState {
  const { userId } = useSession();
  const key = `${userId}/${documentPath}`;
  const getEntry = (): SentRequest | undefined => useAiRequestsStore.getState()[key];
  const setEntry = (entry: SentRequest | undefined): void =>
    useAiRequestsStore.setState({ [key]: entry });

  return {
    lastRequest: useAiRequestsStore((entries) => entries[key]),
    clearRequest: () => setEntry(undefined),

    sendRequest: async (request, onSettled) => {
      const previousEntry = getEntry();
      if (previousEntry && !previousEntry.problem) return;
      const entry = { request };
      setEntry(entry);
      const problem = await requestRun(request);
      // The response can arrive before the listeners' snapshots. A server read synchronises them.
      if (!problem)
        await refreshCollection({ ...collections.tailorRuns, onlyId: request.runId }).catch(
          () => undefined,
        );
      if (getEntry() !== entry) return;
      setEntry(problem && { request, problem });
      if (getUserId() === userId) onSettled?.(problem);
    },

    cancelRun: async (runId) => {
      const outcome = await followUpRun('cancel', runId);
      const request = getEntry()?.request;
      if (outcome?.state !== 'failed')
        notify(outcome ? 'The run had already finished.' : 'The run could not be cancelled.');
      else if (request?.runId === runId)
        setEntry({ request, problem: { reason: outcome.failure } });
    },
  };
}
