const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async () => ({
  transform: {
    // Babel assigns each export, where Expo's own transform defines a getter, which is larger.
    experimentalImportSupport: false,
    // Evaluates each module on first use, which shortens start-up.
    inlineRequires: true,
  },
});
config.transformer.minifierPath = require.resolve('./scripts/minifyModule');

// Other libraries `require` these, which would bundle their CommonJS builds beside their ES builds.
const DUAL_FORMAT_PACKAGES = ['fflate', 'react-hook-form'];
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    DUAL_FORMAT_PACKAGES.includes(moduleName) ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );

module.exports = config;
