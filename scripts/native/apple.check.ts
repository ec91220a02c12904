import assert from 'node:assert/strict'
import {readFileSync} from 'node:fs'
import {join} from 'node:path'
import {test} from 'node:test'
import {PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject} from '@bacons/xcode'

import {listFiles} from './listFiles'

const APP_GROUP = 'group.app.tidemark'
const BUNDLE_IDS = {
  Tidemark: 'app.tidemark',
  TidemarkWidgets: 'app.tidemark.widgets',
  TidemarkWatch: 'app.tidemark.watch',
  TidemarkComplication: 'app.tidemark.watch.complication'
}

const project = XcodeProject.open('ios/Tidemark.xcodeproj/project.pbxproj')
const targets = project.rootObject.props.targets.filter(target => PBXNativeTarget.is(target))

function getTarget(name: string): PBXNativeTarget {
  const target = targets.find(({props}) => props.name === name)
  assert.ok(target, `The Xcode project has no target named ${name}.`)
  return target
}

function readEntitlements(targetName: string): string {
  const path = getTarget(targetName).getDefaultBuildSetting('CODE_SIGN_ENTITLEMENTS')
  return readFileSync(join('ios', String(path)), 'utf8')
}

function listEmbeddedProducts(targetName: string): (string | undefined)[] {
  return getTarget(targetName)
    .props.buildPhases.filter(phase => PBXCopyFilesBuildPhase.is(phase))
    .flatMap(phase => phase.props.files.map(file => file.props.fileRef?.props.path))
    .sort()
}

test('the Xcode project has the four targets with nested bundle identifiers', () => {
  const bundleIds = targets.map(target => [
    target.props.name,
    target.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')
  ])
  assert.deepEqual(Object.fromEntries(bundleIds), BUNDLE_IDS)
})

test('the phone app embeds the widgets and the watch app', () => {
  assert.deepEqual(listEmbeddedProducts('Tidemark'), ['TidemarkWatch.app', 'TidemarkWidgets.appex'])
})

test('the watch app embeds the complication', () => {
  assert.deepEqual(listEmbeddedProducts('TidemarkWatch'), ['TidemarkComplication.appex'])
})

test('the watch app names the phone app as its companion', () => {
  const companionId = getTarget('TidemarkWatch').getDefaultBuildSetting('INFOPLIST_KEY_WKCompanionAppBundleIdentifier')
  assert.equal(companionId, BUNDLE_IDS.Tidemark)
})

test('every target but the phone app compiles all shared sources', () => {
  for (const {props} of targets) {
    const sharedGroup = props.fileSystemSynchronizedGroups?.find(group => group.props.path === '_shared')
    assert.equal(Boolean(sharedGroup), props.name !== 'Tidemark', props.name)
    assert.deepEqual(sharedGroup?.props.exceptions ?? [], [], props.name)
  }
})

test('every target is in the app group that holds the snapshot', () => {
  assert.ok(readFileSync('targets/_shared/AppGroupFile.swift', 'utf8').includes(`"${APP_GROUP}"`))
  for (const name of Object.keys(BUNDLE_IDS)) {
    assert.ok(readEntitlements(name).includes(`<string>${APP_GROUP}</string>`), name)
  }
})

test('no Swift file uses UserDefaults, which backups include', () => {
  const paths = listFiles('*.swift').filter(path => /UserDefaults|@AppStorage/.test(readFileSync(path, 'utf8')))
  assert.deepEqual(paths, [])
})

test('no target has the push entitlement', () => {
  for (const name of Object.keys(BUNDLE_IDS)) assert.doesNotMatch(readEntitlements(name), /aps-environment/, name)
})

test('the phone app may use HealthKit', () => {
  assert.match(readEntitlements('Tidemark'), /com\.apple\.developer\.healthkit<\/key>\s*<true\/>/)
})

test('the watch app may read HealthKit in the background and explains why', () => {
  assert.match(readEntitlements('TidemarkWatch'), /com\.apple\.developer\.healthkit<\/key>\s*<true\/>/)
  assert.match(readEntitlements('TidemarkWatch'), /healthkit\.background-delivery<\/key>\s*<true\/>/)
  assert.ok(getTarget('TidemarkWatch').getDefaultConfiguration().getInfoPlist()?.NSHealthShareUsageDescription)
})

test('the phone app may run the background task', () => {
  assert.match(readFileSync('ios/Tidemark/Info.plist', 'utf8'), /com\.expo\.modules\.backgroundtask\.processing/)
})
