const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../../metro.config');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.assetExts = productionConfig.resolver.assetExts;
  return config;
};

module.exports = { createMetroConfig };
