const fs = require('node:fs/promises')
const path = require('node:path')

const {AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins, XML} = require('expo/config-plugins')

const RESOURCE_NAME = 'data_extraction_rules'
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']

function withRulesResource(config) {
  return withDangerousMod(config, [
    'android',
    async modConfig => {
      const exclusions = {exclude: STORAGE_DOMAINS.map(domain => ({$: {domain, path: '.'}}))}
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      await fs.mkdir(directory, {recursive: true})
      await XML.writeXMLAsync({
        path: path.join(directory, `${RESOURCE_NAME}.xml`),
        xml: {'data-extraction-rules': {'cloud-backup': exclusions, 'device-transfer': exclusions}}
      })
      return modConfig
    }
  ])
}

function withRulesReference(config) {
  return withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`
    return modConfig
  })
}

/** From Android 12 on, `allowBackup: false` does not stop device-to-device transfer. These rules do. */
module.exports = function withoutDataExtraction(config) {
  return withPlugins(config, [withRulesResource, withRulesReference])
}
