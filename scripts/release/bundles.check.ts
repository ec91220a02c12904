import assert from 'node:assert/strict'
import {execFileSync} from 'node:child_process'
import {readFileSync, statSync} from 'node:fs'
import path from 'node:path'
import {test} from 'node:test'

const MAX_IOS_BYTECODE_BYTES = 6_300_000
/** Expo ships the Linux Hermes compiler for x64 only. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64'

/** Exports the production entry and returns the path of its bundle. */
function exportBundle(platform: string, outputName: string, options: string[] = []): string {
  const outputDirectory = path.join('dist', outputName)
  execFileSync('npx', ['expo', 'export', '--platform', platform, '--output-dir', outputDirectory, ...options])
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'))
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle)
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the app and no module of dev/`, () => {
    const bundlePath = exportBundle(platform, platform, ['--source-maps', '--no-bytecode'])
    const modulePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources

    assert.ok(modulePaths.includes('/src/App.tsx'), 'The source map does not list /src/App.tsx.')
    assert.deepEqual(
      modulePaths.filter(modulePath => modulePath.startsWith('/dev/')),
      []
    )
  })
}

// A separate export, because --source-maps moves the debug information out of the bytecode.
test('the iOS bytecode is within its size limit', {skip: !CAN_COMPILE_BYTECODE}, context => {
  const {size} = statSync(exportBundle('ios', 'ios-bytecode'))

  context.diagnostic(`iOS bytecode: ${size} bytes`)
  assert.ok(size <= MAX_IOS_BYTECODE_BYTES, `${size} bytes exceed the limit of ${MAX_IOS_BYTECODE_BYTES}.`)
})
