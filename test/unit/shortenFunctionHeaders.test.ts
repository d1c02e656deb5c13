import { transformFileSync } from '@babel/core';
import { expect, test } from 'vitest';

function transformFile(path: string, platform: string) {
  const caller = { name: 'metro', bundler: 'metro', engine: 'hermes', platform };
  return transformFileSync(path, { caller }).code;
}

test('the phone’s entry point refers to the empty property name', () => {
  expect(transformFile('index.ts', 'android')).toContain("object['']");
});

test('the phone’s other modules do not', () => {
  expect(transformFile('src/startApp.tsx', 'android')).not.toContain("object['']");
});

test('the website’s entry point does not', () => {
  expect(transformFile('index.ts', 'web')).not.toContain("object['']");
});
