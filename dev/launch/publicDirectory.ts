import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './paths';

/** Copies the HTML template into dev/, because Expo reads it only from the root that it builds. */
export function copyPublicDirectory(): void {
  cpSync(join(ROOT, 'public'), join(ROOT, 'dev/public'), { recursive: true });
}
