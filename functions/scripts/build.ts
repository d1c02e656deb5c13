import { loadProjectEnv } from '@expo/env';
import { buildSync } from 'esbuild';
import { getFunctionsRegion } from '../../src/config/functionsRegion';
import { serverBundle } from './bundling';

loadProjectEnv(process.cwd(), { mode: 'production' });

buildSync({
  ...serverBundle('functions/src/index.ts', 'functions/lib/index.js'),
  define: { 'process.env.EXPO_PUBLIC_FUNCTIONS_REGION': JSON.stringify(getFunctionsRegion()) },
  logLevel: 'info',
});
