import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { postProcessSite } from '../../scripts/postProcessSite';
import { connectAdmin } from '../seed/admin';
import { LOOPBACK, portsFor } from '../stack';
import { startEmulators } from './emulators';
import { getSiteDirectory, localPath, ROOT } from './paths';
import { chromiumPath, requireEmulatorTools, requireFreePorts } from './prerequisites';
import { run } from './processes';
import { copyPublicDirectory } from './publicDirectory';
import { createStaticHandler } from './staticHandler';

/** Builds the dev entry in production mode, and returns the output directory. */
async function buildSite(name: string): Promise<string> {
  copyPublicDirectory();
  const siteDirectory = getSiteDirectory(name);
  await run('expo', ['export', '--platform', 'web', '--output-dir', siteDirectory], {
    cwd: join(ROOT, 'dev'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await postProcessSite(siteDirectory);
  return siteDirectory;
}

/**
 * Gives the address of a production-mode site on fresh emulators, for the tests, the benchmark and
 * the screenshots. With SITE_URL set, they use the stack that is already running there.
 */
export async function connectToStack(name: string, sitePort: number): Promise<string> {
  process.env.SITE_URL ??= await startStack(name, sitePort);
  connectAdmin(portsFor(Number(new URL(process.env.SITE_URL).port)));
  return process.env.SITE_URL;
}

async function startStack(name: string, sitePort: number): Promise<string> {
  const ports = portsFor(sitePort);
  requireEmulatorTools();
  chromiumPath();
  await requireFreePorts(ports);
  const [siteDirectory] = await Promise.all([
    buildSite(name),
    startEmulators({ workingDirectory: localPath(name), ports }),
  ]);
  const server = createServer(createStaticHandler(siteDirectory));
  await once(server.listen(sitePort, LOOPBACK), 'listening');
  return `http://${LOOPBACK}:${sitePort}`;
}
