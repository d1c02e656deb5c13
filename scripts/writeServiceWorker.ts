import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Matches the files that have a content hash in their name. */
export const HASHED_PATH = /^\/?(_expo|assets)\//;

const URL_WITH_FILE_EXTENSION = /^[^?]*\./;
const MAX_FILE_BYTES = 10_000_000;

/** Writes `sw.js`. It has no runtime caching, so it can hold only the files in `siteDirectory`. */
export async function writeServiceWorker(siteDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(siteDirectory, 'sw.js'),
    globDirectory: siteDirectory,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}', 'manifest.json'],
    // Images of the router's own screens, which the app never shows.
    globIgnores: ['assets/*node_modules/**'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    // What the page has loaded already then comes from the HTTP cache.
    dontCacheBustURLsMatching: HASHED_PATH,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [URL_WITH_FILE_EXTENSION],
    // A release takes over once it is fully cached, so that any reload starts it.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`generateSW: ${warnings.join(' ')}`);
}
