const { dirname } = require('node:path');
const { parseSync, traverse } = require('@babel/core');
const { buildSync } = require('esbuild');

/** Each is one ES module, which only files in `src` import on a phone. */
const TREE_SHAKEN_PACKAGES = ['docx', 'fflate', 'valibot'];

/** Returns the member that a reference to a namespace import reads, or nothing for a type. */
function listReadMembers(reference) {
  const { parent, parentPath, node } = reference;
  if (parentPath.isTSQualifiedName()) return [];
  if (parentPath.isMemberExpression({ computed: false })) return [parent.property.name];
  throw new Error(
    `Expected ${node.name}.member at ${node.loc.filename}:${node.loc.start.line}. Tree shaking cannot tell which exports any other use needs.`,
  );
}

function listSpecifierNames(specifier) {
  if (specifier.isImportSpecifier())
    return specifier.node.importKind === 'type' ? [] : [specifier.node.imported.name];
  if (specifier.isImportDefaultSpecifier()) return ['default'];
  const { referencePaths } = specifier.scope.getBinding(specifier.node.local.name);
  return referencePaths.flatMap(listReadMembers);
}

function isModuleRequest({ parentPath }) {
  if (parentPath.isExportDeclaration()) return true;
  if (!parentPath.isCallExpression()) return false;
  const callee = parentPath.get('callee');
  return callee.isImport() || callee.isIdentifier({ name: 'require' });
}

/** Returns the exports of `packageName` that the TypeScript `source` uses as values. */
function listImportedNames(source, filename, packageName) {
  const plugins = filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'];
  const parserOpts = { plugins, sourceFilename: filename };
  const names = [];
  traverse(parseSync(source, { configFile: false, babelrc: false, parserOpts }), {
    StringLiteral(path) {
      if (path.node.value !== packageName) return;
      if (isModuleRequest(path))
        throw new Error(`${filename} must use an import declaration for "${packageName}".`);
      if (path.parentPath.isImportDeclaration({ importKind: 'value' }))
        names.push(...path.parentPath.get('specifiers').flatMap(listSpecifierNames));
    },
  });
  return names;
}

/** Returns the ES module at `modulePath` with only the code that `exportNames` need. */
function removeUnusedExports(modulePath, exportNames) {
  const { outputFiles } = buildSync({
    stdin: {
      contents: `export { ${exportNames.join()} } from ${JSON.stringify(modulePath)};`,
      resolveDir: dirname(modulePath),
    },
    bundle: true,
    format: 'esm',
    packages: 'external',
    write: false,
  });
  return outputFiles[0].text;
}

module.exports = { listImportedNames, removeUnusedExports, TREE_SHAKEN_PACKAGES };
