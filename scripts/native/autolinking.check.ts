import assert from 'node:assert/strict'
import {execFileSync} from 'node:child_process'
import {readFileSync} from 'node:fs'
import {test} from 'node:test'

interface Resolution {
  modules: {packageName: string}[]
  configuration?: {buildFromSource: string[]}
}

const SCHEDULERS = [
  {platform: 'apple', path: 'ios/BackgroundTaskScheduler.swift', expected: 'requiresNetworkConnectivity = false'},
  {
    platform: 'android',
    path: 'android/src/main/java/expo/modules/backgroundtask/BackgroundTaskScheduler.kt',
    expected: 'NetworkType.NOT_REQUIRED'
  }
]

for (const {platform, path, expected} of SCHEDULERS) {
  const command = ['--no', '--', 'expo-modules-autolinking', 'resolve', '--platform', platform, '--json']
  const resolution: Resolution = JSON.parse(execFileSync('npx', command, {encoding: 'utf8'}))

  test(`${platform} links the widget bridge`, () => {
    assert.ok(resolution.modules.some(({packageName}) => packageName === 'widget-bridge'))
  })

  test(`${platform} builds the patched background task, which needs no network`, () => {
    assert.ok(readFileSync(`node_modules/expo-background-task/${path}`, 'utf8').includes(expected))
    assert.ok(resolution.configuration?.buildFromSource.includes('expo-background-task'))
  })
}
