const path = require('node:path')
const {getDefaultConfig} = require('expo/metro-config')

const productionConfig = require('../metro.config')

// dev/ is its own Expo project root, so that the entry point differs and module resolution does not.
const config = getDefaultConfig(__dirname)
config.watchFolders = [path.resolve(__dirname, '..')]
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions

module.exports = config
