const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const ROOT = resolve(__dirname, '..');
const ENTRY_URL_ORIGIN = /^(\w+:\/\/[^/]+)?(?=\/index\.(?:ts\.)?(?:bundle|map)\b)/;

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.transformer.minifierPath = appConfig.transformer.minifierPath;
config.resolver.resolveRequest = appConfig.resolver.resolveRequest;
config.watchFolders = [ROOT];
config.resolver.blockList.push(/[\\/]\.local[\\/](dev|test|bench|release)[\\/]/);

// Metro serves only what is under its server root, and the PDF worker and the website's lazy chunks
// are outside dev/. An export keeps the default root, against which it resolves the entry point.
if (process.env.MERITFOLIO_DEV_SERVER) {
  const { rewriteRequestUrl } = config.server;
  config.server.unstable_serverRoot = ROOT;
  config.server.rewriteRequestUrl = (requestedUrl) => {
    // Expo still requests the entry point relative to dev/.
    const url = rewriteRequestUrl(requestedUrl).replace(ENTRY_URL_ORIGIN, '$1/dev');
    // A phone needs no worker, so it gets one bundle and never waits for a chunk to be built.
    return url.includes('platform=web') ? url : url.replace('lazy=true', 'lazy=false');
  };
}

module.exports = config;
