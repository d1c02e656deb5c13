import { readdirSync, readFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { expect, test } from 'vitest';
import firstLoadPaths from '~/assets/icons/firstLoadPaths.json';
import iconPaths from '~/assets/icons/paths.json';

const routeFiles = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.tsx'))
  .map((fileName) => `app/${fileName.replaceAll('\\', '/')}`);

const { inputs } = buildSync({
  entryPoints: ['index.ts', ...routeFiles],
  resolveExtensions: ['.web.tsx', '.web.ts', '.tsx', '.ts'],
  loader: { '.ttf': 'empty', '.png': 'empty' },
  packages: 'external',
  bundle: true,
  splitting: true,
  format: 'esm',
  outdir: 'unused',
  write: false,
  metafile: true,
}).metafile;

/** The source files that the website loads together with `entryFiles`. */
function listStaticImports(entryFiles: string[]) {
  const files = new Set(entryFiles);
  for (const file of files) {
    for (const { path, kind, external } of inputs[file].imports)
      if (kind === 'import-statement' && !external) files.add(path);
  }
  return [...files];
}

const entryFiles = listStaticImports(['index.ts', ...routeFiles]);

test('the entry chunk does not import the collection definitions', () => {
  expect(entryFiles).not.toContain('src/domain/records/collections.ts');
});

// Expo moves a module that two lazy chunks share into the first load.
test('the file readers’ chunk does not import the collection definitions', () => {
  const readerFiles = listStaticImports(['src/services/importing/fileReaders.ts']);
  expect(readerFiles).not.toContain('src/domain/records/collections.ts');
});

test('the entry chunk has every icon that its components name', () => {
  const sourceCode = entryFiles
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n')
    .replaceAll(/OS [!=]== 'web'/g, '');
  const missingNames = Object.keys(iconPaths).filter(
    (name) => !(name in firstLoadPaths) && new RegExp(`['"]${name}['"]`).test(sourceCode),
  );
  expect(missingNames).toEqual([]);
});
