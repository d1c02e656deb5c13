const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.watchFolders = [resolve(__dirname, '..')];
config.resolver.blockList.push(/[\\/]\.local[\\/](dev|test|bench|release)[\\/]/);

module.exports = config;
