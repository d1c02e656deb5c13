// `npm run operator`. It authenticates with Application Default Credentials.
import { initializeApp } from 'firebase-admin/app';
import { getAdminServices } from '../src/account/adminServices';
import { runCommand } from './operatorCommands';

runCommand(process.argv.slice(2), (projectId) => getAdminServices(initializeApp({ projectId })))
  .then((output) => console.log(output))
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
