const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const product = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = product.resolver.assetExts;
config.watchFolders = [path.join(__dirname, '..')];

module.exports = config;
