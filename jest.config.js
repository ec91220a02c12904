const {paths} = require('./tsconfig.json').compilerOptions

const DOMAIN_DIRECTORY = '<rootDir>/src/domain/'
const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  '@reduxjs',
  'd3-',
  'internmap'
]

const pathAliases = Object.fromEntries(
  Object.entries(paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('.', '<rootDir>').replace('*', '$1')
  ])
)

const commonOptions = {
  testEnvironment: '<rootDir>/test/environment.js',
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  moduleNameMapper: {...pathAliases, '^@test/(.*)$': '<rootDir>/test/$1'},
  modulePathIgnorePatterns: ['<rootDir>/(ios|android|dist|dev/dist)/'],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`]
}

const createPlatformProject = platform => ({
  ...commonOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {'\\.mjs$': 'babel-jest'},
  testPathIgnorePatterns: [DOMAIN_DIRECTORY, '<rootDir>/scripts/'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: [
    '<rootDir>/test/setupPropertyTests.js',
    '<rootDir>/test/setupReactNative.js',
    '<rootDir>/test/setupConsole.js'
  ]
})

// These directories import no native module, so one run covers both platforms.
const nodeProject = {
  ...commonOptions,
  displayName: 'node',
  transform: {'\\.m?[jt]sx?$': 'babel-jest'},
  roots: [DOMAIN_DIRECTORY, '<rootDir>/scripts/'],
  setupFilesAfterEnv: ['<rootDir>/test/setupPropertyTests.js']
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB'
}
