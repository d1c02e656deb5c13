import type { ChildProcess } from 'node:child_process';
import {
  copyFileSync,
  createWriteStream,
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';
import { context, stop as stopEsbuild } from 'esbuild';
import { serverBundle } from '../../functions/scripts/bundling';
import { LOOPBACK, PROJECT_ID, type Ports } from '../stack';
import { ROOT } from './paths';
import { start } from './processes';

interface Options {
  /** Holds the generated config, the logs and the exported data. */
  workingDirectory: string;
  ports: Ports;
  host?: string;
  keepData?: boolean;
}

function writeJson(path: string, content: unknown): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, JSON.stringify(content, null, 2));
}

function writeConfig(
  { workingDirectory, ports, host = LOOPBACK }: Options,
  functionsDirectory: string,
): void {
  writeJson(join(workingDirectory, 'firebase.json'), {
    firestore: { rules: join(ROOT, 'firestore.rules') },
    functions: { source: relative(workingDirectory, functionsDirectory) },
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
  writeJson(join(workingDirectory, 'config/configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
}

/** Bundles the dev functions entry, rebuilds it on change, and returns its package directory. */
async function watchFunctions(): Promise<string> {
  // The emulator does not reload code under a dot directory such as .local.
  const outputDirectory = mkdtempSync(join(tmpdir(), 'meritfolio-functions-'));
  process.once('exit', () => {
    // In watch mode, esbuild's child process can outlive this one.
    void stopEsbuild();
    rmSync(outputDirectory, { recursive: true, force: true });
  });
  const bundler = await context(
    serverBundle(join(ROOT, 'dev/functions/index.ts'), join(outputDirectory, 'lib/index.js')),
  );
  await bundler.rebuild();
  await bundler.watch();
  copyFileSync(join(ROOT, 'functions/package.json'), join(outputDirectory, 'package.json'));
  symlinkSync(join(ROOT, 'node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  return outputDirectory;
}

function waitUntilReady(emulators: ChildProcess, logPath: string): Promise<void> {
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
  const { workingDirectory, keepData } = options;
  writeConfig(options, await watchFunctions());

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (keepData) args.push('--export-on-exit', 'data');
  if (keepData && existsSync(join(workingDirectory, 'data'))) args.push('--import', 'data');

  const emulators = start('firebase', args, {
    cwd: workingDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      XDG_CONFIG_HOME: join(workingDirectory, 'config'),
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    },
  });
  await waitUntilReady(emulators, join(workingDirectory, 'emulators.log'));
  return emulators;
}
