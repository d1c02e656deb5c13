// Builds the production bundles, which takes minutes. `npm run test:release` runs this file.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { localPath, ROOT } from '../../dev/launch/paths';
import { OFFLINE_TOOL_ENV } from '../../dev/launch/processes';

const FIREBASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-test-key',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'release-test.invalid',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release-test',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'release-test-app',
};

// The builds clear Metro's cache, which is in TMPDIR. A separate one leaves the dev cache intact.
const TEMP_DIRECTORY = localPath('release', 'tmp');

beforeAll(() => void mkdirSync(TEMP_DIRECTORY, { recursive: true }));

function runNpmScript(args: string[], settings: Record<string, string> = FIREBASE_SETTINGS) {
  return spawnSync('npm', ['run', '--silent', ...args], {
    cwd: ROOT,
    encoding: 'utf8',
    env: {
      ...process.env,
      ...OFFLINE_TOOL_ENV,
      ...settings,
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
      TMPDIR: TEMP_DIRECTORY,
    },
  });
}

function readFiles(directory: string, fileNamePattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileNamePattern.test(fileName))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'));
}

test('build:web names a missing setting', () => {
  const { status, stderr } = runNpmScript(['build:web'], {
    ...FIREBASE_SETTINGS,
    EXPO_PUBLIC_FIREBASE_APP_ID: '',
  });
  expect(status).toBe(1);
  expect(stderr).toContain('Missing settings: EXPO_PUBLIC_FIREBASE_APP_ID.');
});

describe.each(['web', 'phone'])('build:%s', (target) => {
  const outputDirectory = localPath('release', target);

  beforeAll(() => {
    const args = [`build:${target}`, '--', '--source-maps', '--output-dir', outputDirectory];
    const { status, stderr } = runNpmScript(args);
    expect(status, stderr).toBe(0);
  });

  test('includes no module from dev/ or test/', () => {
    const sourcePaths = readFiles(outputDirectory, /\.map$/).flatMap(
      (sourceMap) => JSON.parse(sourceMap).sources,
    );
    expect(sourcePaths).toContain('/src/startApp.tsx');
    expect(sourcePaths.filter((path) => /^\/(dev|test)\//.test(path))).toEqual([]);
  });

  test('embeds the Firebase settings', () => {
    const bundles = readFiles(outputDirectory, /\.(js|hbc)$/);
    const apiKey = FIREBASE_SETTINGS.EXPO_PUBLIC_FIREBASE_API_KEY;
    expect(bundles.some((bundle) => bundle.includes(apiKey))).toBe(true);
  });
});

test('build:functions includes no module from dev/ or test/', () => {
  const { status, stderr } = runNpmScript(['build:functions']);
  expect(status, stderr).toBe(0);

  // esbuild starts each module with a comment that holds its path.
  const bundle = readFileSync(join(ROOT, 'functions/lib/index.js'), 'utf8');
  const sourcePaths = bundle.match(/(?<=^\/\/ )\S+\.ts$/gm);
  expect(sourcePaths).toContain('functions/src/index.ts');
  expect(sourcePaths.filter((path) => /^(dev|test)\//.test(path))).toEqual([]);
});
