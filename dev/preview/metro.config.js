const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const phoneConfig = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
