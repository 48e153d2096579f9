const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [config.resolver.blockList, /[\\/](\.cache|\.data|test-results)[\\/]/].flat();

// Uniwind reads these paths from the working directory, which is the project's root.
module.exports = withUniwindConfig(config, { cssEntryFile: './global.css' });
