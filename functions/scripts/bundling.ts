import type { BuildOptions } from 'esbuild';

/** One file that carries the app's pure modules with it. The host installs the two SDKs. */
export function serverBundle(entry: string, outfile: string): BuildOptions {
  return {
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
  };
}
