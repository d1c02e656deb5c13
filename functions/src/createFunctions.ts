import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import type { CallableOptions, HttpsFunction } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { AI_WAITS_MS } from '../../src/types/ai.types';
import { finishPendingDeletions, type AdminServices } from './account/accountDeletion';
import { handleDeleteAccount } from './account/handleDeleteAccount';
import { handleAiCall } from './ai/handleAiCall';
import type { AiModel } from './ai/model/aiModel';

const DELETION_TIMEOUT_SECONDS = 540;

interface Options {
  /** Called for each request, since parameters and secrets cannot be read during deployment. */
  connectModel: () => AiModel | undefined;
  secrets?: CallableOptions['secrets'];
}

export function createFunctions({
  connectModel,
  secrets = [],
}: Options): Record<'runAi' | 'deleteAccount' | 'resumeDeletions', HttpsFunction> {
  const app = initializeApp();
  const getServices = (): AdminServices => ({ db: getFirestore(app), auth: getAuth(app) });
  return {
    runAi: onCall({ timeoutSeconds: AI_WAITS_MS.server / 1000, secrets }, ({ auth, data }) =>
      handleAiCall({ db: getFirestore(app), model: connectModel() }, auth?.uid, data),
    ),
    deleteAccount: onCall({ timeoutSeconds: DELETION_TIMEOUT_SECONDS }, ({ auth }) =>
      handleDeleteAccount(getServices(), auth?.token),
    ),
    resumeDeletions: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      () => finishPendingDeletions(getServices()),
    ),
  };
}
