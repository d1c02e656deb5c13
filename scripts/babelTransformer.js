// Expo's transformer, with tree shaking for a few packages in a phone's release bundle.
const { readdirSync, readFileSync } = require('node:fs');
const { join, resolve, sep } = require('node:path');
const expoTransformer = require('@expo/metro-config/babel-transformer');
const { listImportedNames, removeUnusedExports, TREE_SHAKEN_PACKAGES } = require('./treeShaking');

const SOURCE_DIRECTORY = resolve(__dirname, '../src');

function listUsedExports(packageName) {
  const names = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filename) => /\.tsx?$/.test(filename))
    .flatMap((filename) => {
      const source = readFileSync(join(SOURCE_DIRECTORY, filename), 'utf8');
      return source.includes(packageName) ? listImportedNames(source, filename, packageName) : [];
    });
  return [...new Set(names)].sort();
}

function transform(input) {
  const { filename, options } = input;
  const packageName = TREE_SHAKEN_PACKAGES.find((name) =>
    filename.startsWith(join('node_modules', name, sep)),
  );
  if (!packageName || options.dev || options.platform === 'web')
    return expoTransformer.transform(input);
  const modulePath = join(options.projectRoot, filename);
  const src = removeUnusedExports(modulePath, listUsedExports(packageName));
  return expoTransformer.transform({ ...input, src });
}

function getCacheKey(options) {
  return [
    expoTransformer.getCacheKey(options),
    ...TREE_SHAKEN_PACKAGES.map(listUsedExports),
  ].join();
}

module.exports = { transform, getCacheKey };
