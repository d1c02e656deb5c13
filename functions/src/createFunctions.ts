import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import type { CallableOptions, HttpsFunction } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { AI_WAITS_MS } from '../../src/types/ai.types';
import { finishPendingDeletions } from './account/accountDeletion';
import { getAdminServices } from './account/adminServices';
import { handleDeleteAccount } from './account/handleDeleteAccount';
import { handleExportApplications } from './account/handleExportApplications';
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
}: Options): Record<
  'runAi' | 'exportApplications' | 'deleteAccount' | 'resumeDeletions',
  HttpsFunction
> {
  const app = initializeApp();
  return {
    runAi: onCall({ timeoutSeconds: AI_WAITS_MS.server / 1000, secrets }, ({ auth, data }) =>
      handleAiCall({ db: getFirestore(app), model: connectModel() }, auth?.uid, data),
    ),
    exportApplications: onCall(({ auth, data }) =>
      handleExportApplications(getFirestore(app), auth?.uid, data),
    ),
    deleteAccount: onCall({ timeoutSeconds: DELETION_TIMEOUT_SECONDS }, ({ auth }) =>
      handleDeleteAccount(getAdminServices(app), auth?.token),
    ),
    resumeDeletions: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      () => finishPendingDeletions(getAdminServices(app)),
    ),
  };
}
