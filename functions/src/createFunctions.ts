import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallableOptions, HttpsFunction } from 'firebase-functions/https';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { AI_TIMEOUTS_MS } from '../../src/types/ai.types';
import { finishPendingDeletions } from './account/accountDeletion';
import { getAdminServices } from './account/adminServices';
import { handleAccountStatus } from './account/handleAccountStatus';
import { handleDeleteAccount } from './account/handleDeleteAccount';
import { handleExportRecords } from './account/handleExportRecords';
import { handleUpgradeAccount } from './account/upgradeAccount';
import { handleAiCall } from './ai/handleAiCall';
import type { AiModel } from './ai/model/aiModel';
import { purgeExpired } from './purgeExpired';

const BULK_TIMEOUT_SECONDS = 540;

interface Options {
  /** Called for each request, since parameters and secrets cannot be read during deployment. */
  connectModel: () => AiModel | undefined;
  secrets?: CallableOptions['secrets'];
}

export function createFunctions({
  connectModel,
  secrets = [],
}: Options): Record<
  | 'runAi'
  | 'exportRecords'
  | 'upgradeAccount'
  | 'getAccountStatus'
  | 'purgeExpired'
  | 'deleteAccount'
  | 'resumeDeletions',
  HttpsFunction
> {
  const app = initializeApp();
  return {
    runAi: onCall({ timeoutSeconds: AI_TIMEOUTS_MS.server / 1000, secrets }, ({ auth, data }) =>
      handleAiCall({ db: getFirestore(app), model: connectModel() }, auth?.uid, data),
    ),
    exportRecords: onCall(({ auth, data }) =>
      handleExportRecords(getFirestore(app), auth?.uid, data),
    ),
    upgradeAccount: onCall({ timeoutSeconds: BULK_TIMEOUT_SECONDS }, ({ auth }) =>
      handleUpgradeAccount(getFirestore(app), auth?.uid),
    ),
    getAccountStatus: onCall(({ data }) => handleAccountStatus(getAdminServices(app), data)),
    purgeExpired: onSchedule(
      { schedule: 'every 24 hours', timeoutSeconds: BULK_TIMEOUT_SECONDS },
      () => purgeExpired(getFirestore(app), Date.now()),
    ),
    deleteAccount: onCall({ timeoutSeconds: BULK_TIMEOUT_SECONDS }, ({ auth }) =>
      handleDeleteAccount(getAdminServices(app), auth?.token),
    ),
    resumeDeletions: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: BULK_TIMEOUT_SECONDS },
      () => finishPendingDeletions(getAdminServices(app)),
    ),
  };
}
