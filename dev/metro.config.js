const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.watchFolders = [resolve(__dirname, '..')];
config.resolver.blockList.push(/[\\/]\.local[\\/](dev|test|bench|release)[\\/]/);

// A lazy chunk or a worker from outside dev/ has the URL /../src/…, from which clients drop the "..".
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) =>
  rewriteRequestUrl(url).replace(
    /^(\w+:\/\/[^/]+)?(?:\/\.\.)?(?=\/(?:src|node_modules)\/[^?]+\.(?:bundle|map)\b)/,
    '$1/[metro-watchFolders]/0',
  );

module.exports = config;
