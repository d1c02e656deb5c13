import { compressFiles } from './compressFiles';
import { writeServiceWorker } from './writeServiceWorker';

/** Turns the output of `expo export` in `siteDirectory` into the files that a host serves. */
export async function postProcessSite(siteDirectory: string): Promise<void> {
  await writeServiceWorker(siteDirectory);
  await compressFiles(siteDirectory);
}
