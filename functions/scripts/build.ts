import { buildSync } from 'esbuild';
import { serverBundle } from './bundling';

buildSync({
  ...serverBundle('functions/src/index.ts', 'functions/lib/index.js'),
  logLevel: 'info',
});
