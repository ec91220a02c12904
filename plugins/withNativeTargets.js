const fs = require('node:fs')

const {XcodeProject} = require('@bacons/xcode')
const {build: serializeProject} = require('@bacons/xcode/json')
const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withFinalizedMod,
  withPlugins,
  withSettingsGradle
} = require('expo/config-plugins')

const APP_GROUP = 'group.app.tidemark'
const WEAR_PROJECT = "include ':wear'\nproject(':wear').projectDir = new File(rootDir, '../wear')\n"

/** expo-notifications bundles Firebase Messaging, which would otherwise register the phone with Google at launch. */
const FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled'
]

function withAppGroup(config) {
  const entitlements = {...config.ios?.entitlements, 'com.apple.security.application-groups': [APP_GROUP]}
  return {...config, ios: {...config.ios, entitlements}}
}

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults['aps-environment']
    return modConfig
  })
}

function withoutFirebaseAutoInitialization(config) {
  return withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    FIREBASE_FLAGS.forEach(name => AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false'))
    return modConfig
  })
}

function withWearProject(config) {
  return withSettingsGradle(config, modConfig => {
    if (!modConfig.modResults.contents.includes(WEAR_PROJECT)) modConfig.modResults.contents += `\n${WEAR_PROJECT}`
    return modConfig
  })
}

/**
 * @bacons/apple-targets adds `targets/_shared` to the phone app too, whose deployment target is too low for those
 * files. This removes it there, along with the group's membership exceptions.
 */
function withSharedSources(config) {
  return withFinalizedMod(config, [
    'ios',
    modConfig => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot)
      const project = XcodeProject.open(projectPath)
      const phoneApp = project.rootObject.getMainAppTarget('ios')
      const groups = phoneApp.props.fileSystemSynchronizedGroups ?? []
      const sharedGroup = groups.find(group => group.props.path === '_shared')
      if (sharedGroup) {
        sharedGroup.props.exceptions.splice(0).forEach(exceptionSet => exceptionSet.removeFromProject())
        phoneApp.props.fileSystemSynchronizedGroups = groups.filter(group => group !== sharedGroup)
        fs.writeFileSync(projectPath, serializeProject(project.toJSON()))
      }
      return modConfig
    }
  ])
}

/** Widgets, watch apps, local notifications and the background task. */
module.exports = function withNativeTargets(config) {
  return withPlugins(config, [
    withAppGroup,
    // Mods run in reverse order, so this one comes before the plugin that adds the entitlement.
    withoutPushEntitlement,
    'expo-notifications',
    withoutFirebaseAutoInitialization,
    'expo-background-task',
    withWearProject,
    withSharedSources,
    '@bacons/apple-targets'
  ])
}
