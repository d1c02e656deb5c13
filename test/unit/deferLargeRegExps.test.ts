import { runInNewContext } from 'node:vm';
import { transformSync } from '@babel/core';
import { expect, test } from 'vitest';

function transformCode(sourceCode: string) {
  const options = { configFile: false, plugins: ['./scripts/deferLargeRegExps.js'] };
  return transformSync(sourceCode, options).code;
}

test('a literal with a Unicode property becomes a constructor call', () => {
  expect(transformCode(String.raw`/\p{Lu}/u`)).toContain(String.raw`new RegExp("\\p{Lu}", "u")`);
});

test('a long literal becomes a constructor call', () => {
  const pattern = 'a'.repeat(121);
  expect(transformCode(`/${pattern}/i`)).toContain(`new RegExp("${pattern}", "i")`);
});

test('a short literal without a Unicode property is unchanged', () => {
  expect(transformCode(String.raw`/\d+/u;`)).toBe(String.raw`/\d+/u;`);
});

test('the pattern and its flags are preserved', () => {
  const code = transformCode(String.raw`'Zoë/Émile 2'.replace(/\p{L}+\/?/gu, 'x')`);
  expect(runInNewContext(code)).toBe('xx 2');
});

test('evaluations of one literal do not share lastIndex', () => {
  const code = transformCode(String.raw`['a', 'b'].every((text) => /\p{L}/gu.test(text))`);
  expect(runInNewContext(code)).toBe(true);
});
