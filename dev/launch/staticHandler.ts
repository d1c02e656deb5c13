import type { RequestListener } from 'node:http';
import sirv from 'sirv';
import { HASHED_PATH } from '../../scripts/writeServiceWorker';

/** Serves a build as a static host should: compressed, hashed files cached, any route the app. */
export function createStaticHandler(siteDirectory: string): RequestListener {
  return sirv(siteDirectory, {
    single: true,
    brotli: true,
    gzip: true,
    dotfiles: true,
    setHeaders: (response, path) => {
      const isHashed = HASHED_PATH.test(path);
      response.setHeader('Cache-Control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
}
