import {execFileSync} from 'node:child_process'
import {defineConfig} from '@playwright/test'

const EXPORT_PORT = 8090
const EXPORT_TIMEOUT_MS = 10 * 60_000
const EXPORT_COMMAND = `expo export dev --platform web && serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://localhost:${EXPORT_PORT}`

const previewUrl = process.env.PREVIEW_URL

function findChromium(): string {
  try {
    return execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'], {encoding: 'utf8'}).trim()
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.')
  }
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 20_000,
    trace: 'retain-on-failure',
    launchOptions: {executablePath: process.env.CHROMIUM_PATH ?? findChromium(), args: ['--disable-quic']}
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.ts'},
    {name: 'readme', testMatch: 'captureReadmeScreenshots.ts', use: {deviceScaleFactor: 1.5}},
    {name: 'screenshots', testMatch: 'captureScreenshots.ts', use: {deviceScaleFactor: 2}},
    {name: 'benchmark', testDir: 'benchmarks/screens', testMatch: 'index.ts', timeout: 0, use: {trace: 'off'}}
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: EXPORT_COMMAND,
        url: `http://localhost:${EXPORT_PORT}`,
        timeout: EXPORT_TIMEOUT_MS,
        env: {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1'}
      }
})
