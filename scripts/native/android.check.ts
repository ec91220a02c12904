import assert from 'node:assert/strict'
import {existsSync, readFileSync} from 'node:fs'
import {basename, dirname} from 'node:path'
import {test} from 'node:test'
import {AndroidConfig, XML} from 'expo/config-plugins'

import {listFiles} from './listFiles'
import {SHARED_ANDROID_DIRECTORY} from './rendering'

const MODULE_DIRECTORY = 'modules/widget-bridge/android/src/main'
const WEAR_DIRECTORY = 'wear/src/main'

async function readApplication(directory: string): Promise<AndroidConfig.Manifest.ManifestApplication> {
  const {manifest} = await AndroidConfig.Manifest.readAndroidManifestAsync(`${directory}/AndroidManifest.xml`)
  assert.ok(manifest.application, `${directory}/AndroidManifest.xml has no application element.`)
  return manifest.application[0]
}

function listMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, type, name]) => `${type}/${name}`)
}

/** `type/name` of the resources that a file defines. */
function listDefinedResources(path: string): string[] {
  const text = readFileSync(path, 'utf8')
  const type = basename(dirname(path)).split('-')[0]
  if (type === 'values') return listMatches(text, /<(color|string|style) name="([\w.]+)"/g)
  return [`${type}/${basename(path, '.xml')}`, ...listMatches(text, /@\+(id)\/(\w+)/g)]
}

function listUsedResources(path: string): string[] {
  return listMatches(
    readFileSync(path, 'utf8'),
    path.endsWith('.kt') ? /(?<!\.)\bR\.(\w+)\.(\w+)/g : /[">]@(\w+)\/([\w.]+)/g
  )
}

// Gradle merges a library's manifest at build time, so these tests read the module's own.
test('the module declares the three widget receivers', async () => {
  const {receiver = []} = await readApplication(MODULE_DIRECTORY)
  const updateReceivers = receiver.filter(({'intent-filter': filters}) =>
    filters?.[0].action?.some(action => action.$['android:name'] === 'android.appwidget.action.APPWIDGET_UPDATE')
  )
  const names = updateReceivers.map(({$}) => $['android:name'])
  assert.deepEqual(names, ['.TodayWidget', '.TrendsWidget', '.LastWorkoutWidget'])
})

test('every widget opts out of the lock screen', () => {
  const categories = listFiles(`${MODULE_DIRECTORY}/res/xml`).map(
    path => /widgetCategory="(.*)"/.exec(readFileSync(path, 'utf8'))?.[1]
  )
  assert.deepEqual(new Set(categories), new Set(['home_screen|not_keyguard']))
})

for (const [directory, packagePath] of [
  [MODULE_DIRECTORY, 'app/tidemark/widgets'],
  [WEAR_DIRECTORY, 'app/tidemark/wear']
]) {
  const paths = listFiles(directory, SHARED_ANDROID_DIRECTORY)

  test(`every component of ${directory} has a class`, async () => {
    const {activity = [], receiver = [], service = []} = await readApplication(directory)
    for (const {$} of [...activity, ...receiver, ...service]) {
      assert.ok(existsSync(`${directory}/java/${packagePath}/${$['android:name'].slice(1)}.kt`), $['android:name'])
    }
  })

  test(`every XML file of ${directory} is well formed`, async () => {
    for (const path of paths.filter(path => path.endsWith('.xml'))) {
      await assert.doesNotReject(XML.parseXMLAsync(readFileSync(path, 'utf8')), path)
    }
  })

  test(`every resource that ${directory} uses is defined`, () => {
    const definedResources = new Set(paths.filter(path => path.includes('/res/')).flatMap(listDefinedResources))
    const undefinedResources = paths.flatMap(listUsedResources).filter(resource => !definedResources.has(resource))
    assert.deepEqual(undefinedResources, [])
  })
}

test('the Gradle build includes the Wear OS app', () => {
  assert.match(readFileSync('android/settings.gradle', 'utf8'), /include ':wear'\n.*'\.\.\/wear'/)
  assert.match(readFileSync(`${WEAR_DIRECTORY}/AndroidManifest.xml`, 'utf8'), /android\.hardware\.type\.watch/)
})

test('neither app allows backups', async () => {
  for (const directory of ['android/app/src/main', WEAR_DIRECTORY]) {
    assert.equal((await readApplication(directory)).$['android:allowBackup'], 'false', directory)
  }
})

test('the phone app excludes its storage from device-to-device transfer', async () => {
  const application = await readApplication('android/app/src/main')
  const rules = readFileSync('android/app/src/main/res/xml/data_extraction_rules.xml', 'utf8')
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules')
  assert.match(rules, /<device-transfer>\s*<exclude domain="root" path="\."\/>/)
})

test('Firebase Messaging does not initialize itself', async () => {
  const {'meta-data': items = []} = await readApplication('android/app/src/main')
  const item = items.find(({$}) => $['android:name'] === 'firebase_messaging_auto_init_enabled')
  assert.equal(item?.$['android:value'], 'false')
})
