import { createFunctions } from '../../functions/src/createFunctions';
import { standInModel } from './standInModel';

// The emulator's discovery process does not inherit this, and without it the Admin SDK looks for
// Google's metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

export const {
  runAi,
  exportRecords,
  upgradeAccount,
  getAccountStatus,
  deleteAccount,
  resumeDeletions,
} = createFunctions({
  connectModel: () => standInModel,
});
