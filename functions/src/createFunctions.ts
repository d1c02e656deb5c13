import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import type { CallableOptions, HttpsFunction } from 'firebase-functions/https';
import { AI_WAITS_MS } from '../../src/types/ai.types';
import { handleAiCall } from './ai/handleAiCall';
import type { AiModel } from './ai/model/aiModel';

interface Parts {
  /** Called for each request, since settings and secrets cannot be read while deploying. */
  connectModel: () => AiModel | undefined;
  secrets?: CallableOptions['secrets'];
}

export function createFunctions({
  connectModel,
  secrets = [],
}: Parts): Record<'runAi', HttpsFunction> {
  const app = initializeApp();
  return {
    runAi: onCall({ timeoutSeconds: AI_WAITS_MS.server / 1000, secrets }, ({ auth, data }) =>
      handleAiCall({ db: getFirestore(app), model: connectModel() }, auth?.uid, data),
    ),
  };
}
