import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { listImportedNames, removeUnusedExports } from '~/scripts/treeShaking';

const VALIBOT_PATH = fileURLToPath(import.meta.resolve('valibot'));

function listValibotNames(source: string) {
  return listImportedNames(source, 'schema.ts', 'valibot');
}

test('a named import is listed by its exported name', () => {
  expect(listValibotNames("import { string as text } from 'valibot'")).toEqual(['string']);
});

test('a namespace import lists the members that are read', () => {
  const source = "import * as v from 'valibot'; v.array(v.number());";
  expect(listValibotNames(source)).toEqual(['array', 'number']);
});

test.each([
  "import type { InferOutput } from 'valibot'",
  "import { type InferOutput } from 'valibot'",
  "import * as v from 'valibot'; type Name = v.InferOutput<typeof schema>",
])('a type is not listed: %s', (source) => {
  expect(listValibotNames(source)).toEqual([]);
});

test('an import of another package is not listed', () => {
  expect(listValibotNames("import { zipSync } from 'fflate'")).toEqual([]);
});

test.each(['v[name]', 'register(v)', 'const { string } = v'])(
  'a use of the namespace that hides its members throws: %s',
  (statement) => {
    expect(() => listValibotNames(`import * as v from 'valibot';\n${statement}`)).toThrow(
      'Expected v.member at schema.ts:2',
    );
  },
);

test.each(["import('valibot')", "require('valibot')", "export * from 'valibot'"])(
  'a request without an import declaration throws: %s',
  (source) => {
    expect(() => listValibotNames(source)).toThrow('must use an import declaration');
  },
);

test('the exports that are kept still work', async () => {
  const code = removeUnusedExports(VALIBOT_PATH, ['is', 'string']);
  const { is, string } = await import(`data:text/javascript,${encodeURIComponent(code)}`);
  expect([is(string(), 'text'), is(string(), 1)]).toEqual([true, false]);
});

test('the code of other exports is removed', () => {
  expect(removeUnusedExports(VALIBOT_PATH, ['is', 'string'])).not.toContain('email');
});
