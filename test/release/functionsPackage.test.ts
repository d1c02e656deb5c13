import { expect, test } from 'vitest';
import functionsLock from '../../functions/package-lock.json';
import functionsPackage from '../../functions/package.json';
import rootLock from '../../package-lock.json';

test.each(['firebase-admin', 'firebase-functions'])(
  'the functions are deployed with the version of %s that the tests use',
  (name) => {
    expect(functionsPackage.dependencies[name]).toBe(
      rootLock.packages[`node_modules/${name}`].version,
    );
  },
);

test('functions/package-lock.json matches functions/package.json', () => {
  expect(functionsLock.packages[''].dependencies).toEqual(functionsPackage.dependencies);
});
