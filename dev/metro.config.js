const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const ROOT = resolve(__dirname, '..');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.watchFolders = [ROOT];
config.resolver.blockList.push(/[\\/]\.local[\\/](dev|test|bench|release)[\\/]/);

// Lazy chunks and workers are outside dev/, and Metro serves only what is under its server root.
// Expo still requests the entry point relative to dev/.
config.server.unstable_serverRoot = ROOT;
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) =>
  rewriteRequestUrl(url).replace(/^(\w+:\/\/[^/]+)?(?=\/index\.(?:ts\.)?(?:bundle|map)\b)/, '$1/dev');

module.exports = config;
