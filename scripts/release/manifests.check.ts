import assert from 'node:assert/strict'
import {readdirSync, readFileSync} from 'node:fs'
import path from 'node:path'
import {test} from 'node:test'

const ANDROID_PERMISSION_PATTERN = /LOCATION|AD_ID|ADSERVICES|c2dm/
const APPLE_CAPABILITY_PATTERN = /NSLocation\w+|NSUserTracking\w+|aps-environment|remote-notification|>location</g

/** Permissions that libraries merge into the manifest at build time, unless the app's manifest removes them. */
const REMOVED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'AD_ID',
  'c2dm.permission.RECEIVE'
]

function findFiles(directories: string[], namePattern: RegExp): string[] {
  const files = directories.flatMap(directory =>
    readdirSync(directory, {recursive: true, encoding: 'utf8'}).map(file => path.join(directory, file))
  )
  const matchingFiles = files.filter(file => namePattern.test(file) && !/\/(Pods|build)\//.test(file))
  assert.notEqual(matchingFiles.length, 0, `No file in ${directories} matches ${namePattern}.`)
  return matchingFiles
}

function listPermissionElements(manifestPath: string): string[] {
  return readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? []
}

function isRemoval(element: string): boolean {
  return element.includes('tools:node="remove"')
}

test('no Android manifest requests location, the advertising id or push messages', () => {
  const requests = findFiles(['android', 'wear', 'modules'], /AndroidManifest\.xml$/)
    .flatMap(listPermissionElements)
    .filter(element => ANDROID_PERMISSION_PATTERN.test(element) && !isRemoval(element))

  assert.deepEqual(requests, [])
})

test('the Android manifest removes those permissions from libraries', () => {
  const removals = listPermissionElements('android/app/src/main/AndroidManifest.xml').filter(isRemoval).join()

  assert.deepEqual(
    REMOVED_ANDROID_PERMISSIONS.filter(permission => !removals.includes(permission)),
    []
  )
})

test('no Apple target requests location, tracking or push messages', () => {
  const requests = findFiles(['ios', 'targets'], /(Info\.plist|\.entitlements)$/).flatMap(file =>
    (readFileSync(file, 'utf8').match(APPLE_CAPABILITY_PATTERN) ?? []).map(capability => `${file}: ${capability}`)
  )

  assert.deepEqual(requests, [])
})
