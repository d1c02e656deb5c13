import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';
import minifyModule from '~/scripts/minifyModule';

async function minifyCode(code: string) {
  return (await minifyModule({ code, reserved: [], config: { compress: false } })).code;
}

test('short names do not depend on the text of the module', async () => {
  expect(await minifyCode('use((first, second) => "zzzzzzzzzzzzzzzz")')).toContain('(e,t)');
});

test('variables keep distinct names in a scope with more variables than letters', async () => {
  const expected = Array.from({ length: 200 }, (_, index) => index);
  const names = expected.map((index) => `value${index}`);
  const code = await minifyCode(`((${names}) => [${names}])(${expected})`);
  expect(runInNewContext(code)).toEqual(expected);
});
