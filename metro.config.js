const { getDefaultConfig } = require('expo/metro-config');
const { TREE_SHAKEN_PACKAGES } = require('./scripts/treeShaking');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async () => ({
  transform: {
    // Babel assigns each export, where Expo's own transform defines a getter, which is larger.
    experimentalImportSupport: false,
    // Evaluates each module on first use, which shortens start-up.
    inlineRequires: true,
  },
});
config.transformer.babelTransformerPath = require.resolve('./scripts/babelTransformer');
config.transformer.minifierPath = require.resolve('./scripts/minifyModule');

/** Tree shaking keeps the exports that `src` uses, so a library might not find those it needs. */
function rejectTreeShakenImport({ dev, originModulePath }, moduleName, platform) {
  if (dev || platform === 'web' || !TREE_SHAKEN_PACKAGES.includes(moduleName)) return;
  if (originModulePath.includes('node_modules'))
    throw new Error(
      `Remove "${moduleName}" from TREE_SHAKEN_PACKAGES: ${originModulePath} imports it.`,
    );
}

// Other libraries `require` these, which would bundle their CommonJS builds beside their ES builds.
const DUAL_FORMAT_PACKAGES = ['fflate', 'react-hook-form'];
config.resolver.resolveRequest = (context, moduleName, platform) => {
  rejectTreeShakenImport(context, moduleName, platform);
  return context.resolveRequest(
    DUAL_FORMAT_PACKAGES.includes(moduleName) ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );
};

module.exports = config;
