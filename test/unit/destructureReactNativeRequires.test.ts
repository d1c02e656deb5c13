import { transformSync } from '@babel/core';
import { expect, test } from 'vitest';

const REQUIRE_STATEMENT = `const native = require('react-native');`;

function transformForWeb(statements: string) {
  const caller = { name: 'metro', bundler: 'metro', platform: 'web' };
  return transformSync(REQUIRE_STATEMENT + statements, { filename: 'library.js', caller }).code;
}

function listRequiredModules(statements: string) {
  return transformForWeb(statements).match(/(?<=require\(")[^"]+/g);
}

test('a module requires only the components that it reads', () => {
  expect(listRequiredModules('use(native.View, native.Text, native.View)')).toEqual([
    'react-native-web/dist/exports/View',
    'react-native-web/dist/exports/Text',
  ]);
});

test('a local variable does not shadow the component of the same name', () => {
  expect(transformForWeb('(View) => use(View, native.View)')).toContain('use(View,_View)');
});

test.each([
  ['passes the module on', 'use(native.View, native)'],
  ['reads a computed property', 'use(native.View, native[name])'],
  ['reads an export that React Native Web lacks', 'use(native.View, native.PlatformColor)'],
])('a module that %s requires the whole library', (_, statements) => {
  expect(listRequiredModules(statements)).toEqual(['react-native-web/dist/index']);
});
