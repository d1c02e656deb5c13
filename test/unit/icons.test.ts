import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import iconPaths from '../../assets/icons/paths.json';

// react-native-paper-dates renders these.
const CALENDAR_ICONS = ['chevron-left', 'chevron-right', 'menu-down', 'menu-up'];

const sourceCode = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter((fileName) => /\.tsx?$/.test(fileName))
  .map((fileName) => readFileSync(join('src', fileName), 'utf8'))
  .join('\n');

test('every shipped icon is used', () => {
  const unusedNames = Object.keys(iconPaths).filter(
    (name) => !CALENDAR_ICONS.includes(name) && !new RegExp(`['"]${name}['"]`).test(sourceCode),
  );
  expect(unusedNames).toEqual([]);
});

test('every icon that a prop names is shipped', () => {
  const usedNames = sourceCode.match(/(?<=\b(?:icon="|icon: '|Icon source="))[a-z-]+/g);
  expect(usedNames.filter((name) => !(name in iconPaths))).toEqual([]);
});
