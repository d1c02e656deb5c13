import { shelves } from '../../domain/records/shelves';
import type { SentRequest } from '../../domain/tailoring/runProgress';
import { followUpRun, requestRun } from '../../services/ai/aiCalls';
import { useAiRequestsStore } from '../../store/aiRequestsStore';
import { readShelf } from '../../sync/records';
import type { RunRequest } from '../../types/ai.types';
import { notify } from '../feedback';
import { useSession } from '../useSession';

interface AiRequester {
  sent: SentRequest | undefined;
  /** Does nothing while an earlier request is on its way, so a double tap is one run. */
  send: (request: RunRequest) => Promise<void>;
  cancel: (runId: string) => Promise<void>;
  forget: () => void;
}

/** This device's AI request about one CV or application. */
export function useAiRequest(subject: string): AiRequester {
  const key = [useSession().userId, subject].join('/');
  const current = (): SentRequest | undefined => useAiRequestsStore.getState()[key];
  const keep = (sent: SentRequest | undefined): void =>
    useAiRequestsStore.setState({ [key]: sent });

  return {
    sent: useAiRequestsStore((all) => all[key]),
    forget: () => keep(undefined),

    send: async (request) => {
      if (current() && !current()?.problem) return;
      const sent = { request };
      keep(sent);
      const problem = await requestRun(request);
      // The answer can overtake the listeners, and any read from the server brings them up to date.
      if (!problem)
        await readShelf({ ...shelves.tailorRuns, onlyId: request.runId }).catch(() => undefined);
      if (current() === sent) keep(problem && { request, problem });
    },

    cancel: async (runId) => {
      const outcome = await followUpRun('cancel', runId);
      const request = current()?.request;
      if (outcome?.state !== 'failed')
        notify(outcome ? 'The run had already finished.' : 'The run could not be cancelled.');
      else if (request?.runId === runId) keep({ request, problem: { reason: outcome.failure } });
    },
  };
}
