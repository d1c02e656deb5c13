import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './paths';

// Without these the tools send telemetry, and look for updates, a debugger and a cloud host.
export const OFFLINE_TOOL_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

type Options = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

const running = new Set<ChildProcess>();

/** Starts a program in its own process group, so that Ctrl-C reaches it once, through us. */
export function start(command: string, args: string[], options: Options = {}): ChildProcess {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
    env: { ...process.env, ...OFFLINE_TOOL_ENV, ...options.env },
  });
  running.add(child);
  child.once('exit', () => running.delete(child)).once('error', () => running.delete(child));
  return child;
}

export async function run(command: string, args: string[], options?: Options): Promise<void> {
  const child = start(command, args, options);
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`Failed: ${[command, ...args].join(' ')}`);
}

async function stopAll(): Promise<void> {
  await Promise.all(
    [...running].map((child) => {
      // A second signal would make the Firebase CLI quit without saving its data.
      if (!child.killed) child.kill('SIGINT');
      return once(child, 'exit');
    }),
  );
}

/** Runs a script. However it ends, all that it started is stopped, and a failure is one line. */
export function runScript(script: () => Promise<void>): void {
  let ending = false;
  const end = (exitCode: number, error?: unknown): void => {
    if (ending) return;
    ending = true;
    if (error) console.error(error instanceof Error ? error.message : error);
    void stopAll().finally(() => process.exit(exitCode));
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => end(130));
  script().then(
    () => end(0),
    (error: unknown) => end(1, error),
  );
}
