/** Returns the export that `reference.name` reads, or undefined for any other use of the module. */
function getExportName({ parentPath }) {
  if (!parentPath.isMemberExpression({ computed: false })) return undefined;
  const { name } = parentPath.node.property;
  return Object.hasOwn(require('react-native-web'), name) ? name : undefined;
}

/** Prefers `exportName` itself, because the preset inlines `Platform.OS` by that name. */
function createLocalName(scope, exportName) {
  const isTaken = scope.hasReference(exportName) || scope.hasGlobal(exportName);
  return isTaken ? scope.generateUid(exportName) : exportName;
}

/**
 * Expo Router is CommonJS, and its `const module = require('react-native')` would put all of React
 * Native Web into the first load. This Babel plugin rewrites that as `const { View } = …`, which
 * babel-preset-expo turns into one import for each component.
 */
module.exports = ({ types }) => {
  function isReactNativeRequire({ constant, path: { node } }) {
    return (
      constant &&
      types.isIdentifier(node.id) &&
      types.isIdentifier(node.init?.callee, { name: 'require' }) &&
      types.isStringLiteral(node.init.arguments[0], { value: 'react-native' })
    );
  }

  return {
    visitor: {
      Program({ scope }) {
        const binding = Object.values(scope.bindings).find(isReactNativeRequire);
        if (!binding?.referencePaths.every(getExportName)) return;

        const localNames = new Map();
        for (const reference of binding.referencePaths) {
          const exportName = getExportName(reference);
          if (!localNames.has(exportName))
            localNames.set(exportName, createLocalName(scope, exportName));
          reference.parentPath.replaceWith(types.identifier(localNames.get(exportName)));
        }
        const properties = [...localNames].map(([exportName, localName]) =>
          types.objectProperty(types.identifier(exportName), types.identifier(localName)),
        );
        binding.path.node.id = types.objectPattern(properties);
        scope.crawl();
      },
    },
  };
};
