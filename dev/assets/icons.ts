// `npm run icons -- [--first-load] NAME…` adds Material Design Icons to the few that the app ships.
// An icon that is shown before sign-in needs `--first-load`.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import * as allIcons from '@mdi/js';

const pathsByExport = new Map(
  Object.entries(allIcons).map(([name, path]) => [name.toLowerCase(), path]),
);

function getIconPath(name: string): unknown {
  const path = pathsByExport.get(`mdi${name.replaceAll('-', '')}`);
  if (!path) throw new Error(`Material Design Icons has no icon named ${name}.`);
  return path;
}

function addIcons(filePath: string, addedNames: readonly string[]): void {
  const shippedNames = Object.keys(JSON.parse(readFileSync(filePath, 'utf8')) as object);
  const entries = [...shippedNames, ...addedNames].sort().map((name) => [name, getIconPath(name)]);
  writeFileSync(filePath, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

const { values, positionals } = parseArgs({
  options: { 'first-load': { type: 'boolean' } },
  allowPositionals: true,
});
addIcons('assets/icons/paths.json', positionals);
if (values['first-load']) addIcons('assets/icons/firstLoadPaths.json', positionals);
