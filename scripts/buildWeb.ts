// `npm run build:web -- [--output-dir DIRECTORY] [--source-maps]`
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { loadProjectEnv } from '@expo/env';
import { getFunctionsRegion } from '../src/config/functionsRegion';
import { addContentSecurityPolicy, listFirebaseOrigins } from './contentSecurityPolicy';
import { postProcessSite } from './postProcessSite';

const { values } = parseArgs({
  options: {
    'output-dir': { type: 'string', default: 'dist' },
    'source-maps': { type: 'boolean' },
  },
});
const siteDirectory = values['output-dir'];

const expoArgs = ['export', '--clear', '--platform', 'web', '--output-dir', siteDirectory];
if (values['source-maps']) expoArgs.push('--source-maps');
const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArgs], {
  stdio: 'inherit',
});
if (status !== 0) process.exit(1);

loadProjectEnv(process.cwd(), { mode: 'production' });
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
if (!projectId) throw new Error('EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set.');
const apiOrigins = listFirebaseOrigins(projectId, getFunctionsRegion());
const indexPath = join(siteDirectory, 'index.html');
writeFileSync(indexPath, addContentSecurityPolicy(readFileSync(indexPath, 'utf8'), apiOrigins));

void postProcessSite(siteDirectory);
