import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { postProcessSite } from '../../scripts/postProcessSite';
import { connectAdmin } from '../seed/admin';
import { LOOPBACK, portsFor } from '../stack';
import { startEmulators } from './emulators';
import { localPath, ROOT } from './paths';
import { chromiumPath, requireEmulatorTools, requireFreePorts } from './prerequisites';
import { run } from './processes';
import { copyPublicDirectory } from './publicDirectory';

/** Builds the dev entry in production mode, and returns the output directory. */
async function buildSite(name: string): Promise<string> {
  copyPublicDirectory();
  // Expo writes only inside the root that it builds.
  const siteDirectory = join(ROOT, 'dev/.local', name, 'site');
  await run('expo', ['export', '--platform', 'web', '--output-dir', siteDirectory], {
    cwd: join(ROOT, 'dev'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await postProcessSite(siteDirectory);
  return siteDirectory;
}

/** Serves a build as a static host should: compressed, hashed files cached, any other path the app. */
async function serveSite(siteDirectory: string, port: number): Promise<Server> {
  const server = createServer(
    sirv(siteDirectory, {
      single: true,
      brotli: true,
      gzip: true,
      dotfiles: true,
      setHeaders: (response, path) => {
        const hashed = /^\/(_expo|assets)\//.test(path);
        response.setHeader('Cache-Control', hashed ? 'max-age=31536000, immutable' : 'no-cache');
      },
    }),
  );
  await once(server.listen(port, LOOPBACK), 'listening');
  return server;
}

/**
 * Gives the address of a production-mode site on fresh emulators, for the tests, the benchmark and
 * the screenshots. With SITE_URL set, they use the stack that is already running there.
 */
export async function builtStack(name: string, sitePort: number): Promise<string> {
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
  await serveSite(siteDirectory, sitePort);
  return `http://${LOOPBACK}:${sitePort}`;
}
