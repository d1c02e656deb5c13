import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { LOOPBACK, type Ports } from '../stack';

function findOnPath(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

export function requireEmulatorTools(): void {
  // macOS has a `java` on its PATH that only says Java is missing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is missing. The Firestore emulator needs Java 17 or later on the PATH.');
  }
  if (!findOnPath('firebase')) {
    throw new Error('The Firebase CLI is missing. Get it with: npm install -g firebase-tools@14');
  }
}

export function chromiumPath(): string {
  const path =
    process.env.CHROMIUM_PATH ?? findOnPath('chromium', 'chromium-browser', 'google-chrome');
  if (!path) throw new Error('Chromium is missing. Put it on the PATH, or set CHROMIUM_PATH.');
  return path;
}

export function findFirefoxPath(): string {
  const path = process.env.FIREFOX_PATH ?? findOnPath('firefox-esr', 'firefox');
  if (!path) throw new Error('Firefox is missing. Put it on the PATH, or set FIREFOX_PATH.');
  return path;
}

function isFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, LOOPBACK, () => server.close(() => resolve(true)));
  });
}

export async function requireFreePorts(ports: Ports): Promise<void> {
  for (const [use, port] of Object.entries(ports)) {
    if (!(await isFree(port))) {
      throw new Error(
        `Port ${port} (${use}) is busy. Stop the program that uses it, and try again.`,
      );
    }
  }
}
