import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import { join } from 'node:path';
import { getSiteDirectory } from '~/dev/launch/paths';
import { createStaticHandler } from '~/dev/launch/staticHandler';
import { LOOPBACK } from '~/dev/stack';
import { addContentSecurityPolicy } from '~/scripts/contentSecurityPolicy';
import { writeServiceWorker } from '~/scripts/writeServiceWorker';

function rewriteFile(path: string, rewrite: (content: string) => string) {
  writeFileSync(path, rewrite(readFileSync(path, 'utf8')));
}

/**
 * Copies the test build into `outputDirectory` as a release whose scripts are under
 * `/_expo/NAME/`, so that it shares none with another. Returns a handler that serves it.
 */
export async function createRelease(
  name: string,
  outputDirectory: string,
): Promise<RequestListener> {
  cpSync(getSiteDirectory('test'), outputDirectory, {
    recursive: true,
    filter: (path) => !/\.(br|gz)$/.test(path),
  });
  renameSync(join(outputDirectory, '_expo/static'), join(outputDirectory, '_expo', name));
  for (const fileName of readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(html|js)$/.test(fileName)) continue;
    rewriteFile(join(outputDirectory, fileName), (content) =>
      content.replaceAll('/_expo/static/', `/_expo/${name}/`),
    );
  }
  rewriteFile(join(outputDirectory, 'index.html'), (html) =>
    addContentSecurityPolicy(html, [`http://${LOOPBACK}:*`]),
  );
  await writeServiceWorker(outputDirectory);
  return createStaticHandler(outputDirectory);
}
