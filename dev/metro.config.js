const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Fast Refresh only sees changes under the project root and watchFolders.
config.watchFolders = [path.resolve(__dirname, '..')];
module.exports = config;
