const path = require('node:path')
const {getDefaultConfig} = require('expo/metro-config')

// dev/ is its own Expo project root, so that the entry point differs and module resolution does not.
const config = getDefaultConfig(__dirname)
config.watchFolders = [path.resolve(__dirname, '..')]

module.exports = config
