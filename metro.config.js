const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Evaluates each module on first use, which shortens start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Other libraries `require` these, which would bundle their CommonJS builds beside their ES builds.
const DUAL_FORMAT_PACKAGES = ['fflate', 'react-hook-form'];
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    DUAL_FORMAT_PACKAGES.includes(moduleName) ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );

module.exports = config;
