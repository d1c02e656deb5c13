// `npm run -s try -- VERB FILE`: the app's own logic on a file, with no server.
import { resolve } from 'node:path';

type Verb = (file: string, ...more: string[]) => unknown;

const VERBS: Record<string, () => Promise<Verb>> = {
  fit: async () => (await import('./fit')).tryFit,
  support: async () => (await import('./support')).trySupport,
  guard: async () => (await import('./guard')).tryGuard,
  corrections: async () => (await import('./corrections')).tryCorrections,
  marks: async () => (await import('./marks')).tryMarks,
  requirements: async () => (await import('./requirements')).tryRequirements,
  posting: async () => (await import('./posting')).tryPosting,
  letter: async () => (await import('./letter')).tryLetter,
  import: async () => (await import('./import')).tryImport,
  export: async () => (await import('./export')).tryExport,
};

async function main(): Promise<void> {
  const [name = '', ...typedPaths] = process.argv.slice(2);
  const [file, ...more] = typedPaths.map((path) => resolve(process.env.INIT_CWD ?? '.', path));
  const load = VERBS[name];
  if (!load || !file)
    throw new Error(`Usage: npm run -s try -- ${Object.keys(VERBS).join('|')} FILE`);
  const verb = await load();
  console.log(JSON.stringify(await verb(file, ...more), null, 2));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
