// Builds the production bundles, which takes minutes. `npm run test:release` runs this file.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import type { HttpsFunction } from 'firebase-functions/https';
import { beforeAll, describe, expect, test } from 'vitest';
import { localPath, ROOT } from '../../dev/launch/paths';
import { OFFLINE_TOOL_ENV } from '../../dev/launch/processes';

const FIREBASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-test-key',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'release-test.invalid',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release-test',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'release-test-app',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west2',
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

function listFiles(directory: string, fileNamePattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((fileName) =>
    fileNamePattern.test(fileName),
  );
}

function readFiles(directory: string, fileNamePattern: RegExp) {
  return listFiles(directory, fileNamePattern).map((fileName) =>
    readFileSync(join(directory, fileName), 'utf8'),
  );
}

test('build:web names a missing setting', () => {
  const { status, stderr } = runNpmScript(['build:web'], {
    ...FIREBASE_SETTINGS,
    EXPO_PUBLIC_FIREBASE_APP_ID: '',
  });
  expect(status).toBe(1);
  expect(stderr).toContain('Missing settings: EXPO_PUBLIC_FIREBASE_APP_ID.');
});

describe('the app builds', () => {
  const targets = ['web', 'phone'];

  beforeAll(() => {
    for (const target of targets) {
      const options = ['--source-maps', '--output-dir', localPath('release', target)];
      const { status, stderr } = runNpmScript([`build:${target}`, '--', ...options]);
      expect(status, stderr).toBe(0);
    }
  });

  describe.each(targets)('build:%s', (target) => {
    const outputDirectory = localPath('release', target);

    test('includes no module from dev/ or test/', () => {
      const sourcePaths = readFiles(outputDirectory, /\.map$/).flatMap(
        (sourceMap) => JSON.parse(sourceMap).sources,
      );
      expect(sourcePaths).toContain('/src/startApp.tsx');
      expect(sourcePaths.filter((path) => /^\/(dev|test)\//.test(path))).toEqual([]);
    });

    test.each(['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FUNCTIONS_REGION'])(
      'embeds %s',
      (name) => {
        const bundles = readFiles(outputDirectory, /\.(js|hbc)$/);
        expect(bundles.some((bundle) => bundle.includes(FIREBASE_SETTINGS[name]))).toBe(true);
      },
    );
  });

  describe('the website', () => {
    const siteDirectory = localPath('release', 'web');
    const readSiteFile = (fileName: string) => readFileSync(join(siteDirectory, fileName));
    const listAppFiles = () => listFiles(siteDirectory, /^index\.html$|^_expo\/.+\.js$|\.ttf$/);

    test.each([
      { extension: 'br', decompress: brotliDecompressSync },
      { extension: 'gz', decompress: gunzipSync },
    ])(
      'has a $extension copy of the page and of every script and font',
      ({ extension, decompress }) => {
        const differingFiles = listAppFiles().filter(
          (name) => !decompress(readSiteFile(`${name}.${extension}`)).equals(readSiteFile(name)),
        );
        expect(differingFiles).toEqual([]);
      },
    );

    test('precaches the page and every script and font', () => {
      const precachedUrls = readSiteFile('sw.js')
        .toString()
        .match(/(?<=url:")[^"]+/g);
      expect(precachedUrls).toEqual(expect.arrayContaining(listAppFiles()));
    });

    test('allows connections to the functions of the configured project and region', () => {
      expect(readSiteFile('index.html').toString()).toMatch(
        /connect-src [^;]*https:\/\/europe-west2-demo-release-test\.cloudfunctions\.net/,
      );
    });
  });
});

describe('build:functions', () => {
  const bundlePath = join(ROOT, 'functions/lib/index.js');

  beforeAll(() => {
    const { status, stderr } = runNpmScript(['build:functions']);
    expect(status, stderr).toBe(0);
  });

  test('includes no module from dev/ or test/', () => {
    // esbuild starts each module with a comment that holds its path.
    const sourcePaths = readFileSync(bundlePath, 'utf8').match(/(?<=^\/\/ )\S+\.ts$/gm);
    expect(sourcePaths).toContain('functions/src/index.ts');
    expect(sourcePaths.filter((path) => /^(dev|test)\//.test(path))).toEqual([]);
  });

  test('gives every function the configured region, a memory size and an instance cap', () => {
    const functions: Record<string, HttpsFunction> = createRequire(bundlePath)(bundlePath);
    expect(functions).toHaveProperty('runAi');
    for (const [name, { __endpoint: endpoint }] of Object.entries(functions)) {
      expect(endpoint, name).toMatchObject({
        region: ['europe-west2'],
        availableMemoryMb: expect.any(Number),
        maxInstances: expect.any(Number),
      });
    }
  });
});
