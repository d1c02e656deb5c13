import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import type { ConfigContext } from 'expo/config';

/** app.json, once every setting is there: a build without one could never reach Firebase. */
export default function checkedConfig({
  config,
  projectRoot,
}: ConfigContext): ConfigContext['config'] {
  const names = Object.keys(parseEnv(readFileSync(join(projectRoot, '.env.example'), 'utf8')));
  const missing = names.filter((name) => !process.env[name]);
  if (missing.length > 0) {
    console.error(
      `Missing settings: ${missing.join(', ')}. Copy .env.example to .env and fill it in.`,
    );
    process.exit(1);
  }
  return config;
}
