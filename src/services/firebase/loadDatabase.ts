import type * as database from './database';

export function loadDatabase(): Promise<typeof database> {
  return import('./database');
}
