import type { ChildProcess } from 'node:child_process';
import {
  copyFileSync,
  createWriteStream,
  existsSync,
  mkdirSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { context } from 'esbuild';
import { serverBundle } from '../../functions/scripts/bundling';
import { LOOPBACK, PROJECT_ID, type Ports } from '../stack';
import { ROOT } from './paths';
import { start } from './processes';

interface Options {
  /** Holds the generated config, the server bundle, the logs and any kept data. */
  folder: string;
  ports: Ports;
  host?: string;
  keepData?: boolean;
}

function writeJson(path: string, content: unknown): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, JSON.stringify(content, null, 2));
}

function writeConfig({ folder, ports, host = LOOPBACK }: Options): void {
  writeJson(join(folder, 'firebase.json'), {
    firestore: { rules: join(ROOT, 'firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  // A message of the day that looks fresh keeps the CLI from fetching one.
  writeJson(join(folder, 'config/configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
}

async function bundleServerOnChange(folder: string): Promise<void> {
  const bundler = await context(
    serverBundle(join(ROOT, 'dev/functions/index.ts'), join(folder, 'lib/index.js')),
  );
  await bundler.rebuild();
  await bundler.watch();
  copyFileSync(join(ROOT, 'functions/package.json'), join(folder, 'package.json'));
  const modules = join(folder, 'node_modules');
  if (!existsSync(modules)) symlinkSync(join(ROOT, 'node_modules'), modules, 'junction');
}

function untilReady(emulators: ChildProcess, logPath: string): Promise<void> {
  const log = createWriteStream(logPath);
  return new Promise((resolve, reject) => {
    emulators.stderr?.pipe(log, { end: false });
    emulators.stdout?.on('data', (output: Buffer) => {
      log.write(output);
      if (output.includes('All emulators ready')) resolve();
    });
    emulators.once('exit', () => reject(new Error(`The emulators did not start. See ${logPath}`)));
  });
}

/** Starts Auth, Firestore and Functions, with the dev entry as the server. */
export async function startEmulators(options: Options): Promise<ChildProcess> {
  const { folder, keepData } = options;
  writeConfig(options);
  await bundleServerOnChange(join(folder, 'functions'));

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (keepData) args.push('--export-on-exit', 'data');
  if (keepData && existsSync(join(folder, 'data'))) args.push('--import', 'data');

  const emulators = start('firebase', args, {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      XDG_CONFIG_HOME: join(folder, 'config'),
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    },
  });
  await untilReady(emulators, join(folder, 'emulators.log'));
  return emulators;
}
