import { getFunctions, httpsCallable } from 'firebase/functions';
import { getBackend } from './backend';

/** Calls a Cloud Function as the signed-in user. It rejects with a `functions/…` code. */
export async function callServer(
  name: string,
  request: unknown,
  timeout = 60_000,
): Promise<unknown> {
  const functions = getFunctions(getBackend().app, getBackend().functionsRegionOrUrl);
  const { data } = await httpsCallable(functions, name, { timeout })(request);
  return data;
}
