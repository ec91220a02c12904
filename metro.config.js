const {getDefaultConfig} = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Babel's module transform, which Jest uses too, shares its helpers between modules and so gives smaller bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: false, inlineRequires: false}
})

module.exports = config
