const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Metro's default uses only one core of a two-core machine.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
