// `npm run icons -- NAME…` adds Material Design Icons to the few that the app ships.
import { readFileSync, writeFileSync } from 'node:fs';
import * as allIcons from '@mdi/js';

const FILE = 'assets/icons/paths.json';
const pathsByExport = new Map(
  Object.entries(allIcons).map(([name, path]) => [name.toLowerCase(), path]),
);

function pathOf(name: string): unknown {
  const path = pathsByExport.get(`mdi${name.replaceAll('-', '')}`);
  if (!path) throw new Error(`Material Design Icons has no icon named ${name}.`);
  return path;
}

const shipped = Object.keys(JSON.parse(readFileSync(FILE, 'utf8')) as object);
const names = [...shipped, ...process.argv.slice(2)].sort();
writeFileSync(
  FILE,
  `${JSON.stringify(Object.fromEntries(names.map((name) => [name, pathOf(name)])), null, 2)}\n`,
);
