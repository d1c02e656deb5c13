import { join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');

/** A path in the ignored folder that holds dev data, logs and test builds. */
export function localPath(...parts: string[]): string {
  return join(ROOT, '.local', ...parts);
}

/** The output directory of the stack `name`. Expo writes only inside the root that it builds. */
export function getSiteDirectory(name: string): string {
  return join(ROOT, 'dev/.local', name, 'site');
}
