import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallableOptions, HttpsFunction } from 'firebase-functions/https';
import { onCall } from 'firebase-functions/https';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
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

/** An idle instance takes over half of the default 256 MiB. The cap on instances bounds the bill. */
const DEFAULT_LIMITS = {
  memory: '512MiB',
  concurrency: 40,
  maxInstances: 10,
} satisfies GlobalOptions;

/** For requests that hold many records in memory: an export page can be 32 MB. */
const LARGE_REQUEST_LIMITS = { memory: '1GiB', concurrency: 8 } satisfies GlobalOptions;

interface Options {
  /** Called for each request, since parameters and secrets cannot be read during deployment. */
  connectModel: () => AiModel | undefined;
  region?: string;
  secrets?: CallableOptions['secrets'];
}

export function createFunctions({
  connectModel,
  region,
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
  setGlobalOptions({ ...DEFAULT_LIMITS, region });
  const app = initializeApp();
  return {
    runAi: onCall({ timeoutSeconds: AI_TIMEOUTS_MS.server / 1000, secrets }, ({ auth, data }) =>
      handleAiCall({ db: getFirestore(app), model: connectModel() }, auth?.uid, data),
    ),
    exportRecords: onCall(LARGE_REQUEST_LIMITS, ({ auth, data }) =>
      handleExportRecords(getFirestore(app), auth?.uid, data),
    ),
    upgradeAccount: onCall(
      { ...LARGE_REQUEST_LIMITS, timeoutSeconds: BULK_TIMEOUT_SECONDS },
      ({ auth }) => handleUpgradeAccount(getFirestore(app), auth?.uid),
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
