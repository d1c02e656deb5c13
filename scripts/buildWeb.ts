// `npm run build:web -- [--output-dir DIRECTORY] [--source-maps]`
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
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

void postProcessSite(siteDirectory);
