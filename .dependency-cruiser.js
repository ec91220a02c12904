const TESTS = '/__tests__/'
const PURE_LIBRARIES = '^node_modules/(date-fns|d3-[a-z]+|simplify-js|zod|@mapbox/polyline)/'

/** Each layer may import the layers before it, but none after it. */
const LAYERS = ['data', 'domain', 'store', 'queries', 'screens']

module.exports = {
  forbidden: [
    {name: 'no-cycles', from: {}, to: {circular: true, viaOnly: {dependencyTypesNot: ['type-only']}}},
    {name: 'no-unresolved', from: {}, to: {couldNotResolve: true}},
    {
      name: 'release-without-dev',
      comment: 'The app works with dev/ and the test tooling deleted.',
      from: {path: '^(index\\.ts|src/|modules/)'},
      to: {path: '^(dev|test|e2e|benchmarks|scripts)/'}
    },
    {
      name: 'pure-domain',
      comment: 'Calculations import no React, native module or clock.',
      from: {path: '^src/domain/'},
      to: {pathNot: ['^src/(domain|data/models)/', PURE_LIBRARIES]}
    },
    ...LAYERS.slice(0, -1).map((layer, index) => ({
      name: `${layer}-imports-no-later-layer`,
      from: {path: `^src/${layer}/`},
      to: {path: `^src/(${LAYERS.slice(index + 1).join('|')})/`}
    })),
    {
      name: 'shared-code-without-screens',
      from: {path: '^src/(components|hooks|i18n|service|styles)/'},
      to: {path: '^src/screens/'}
    },
    {
      name: 'independent-screens',
      comment: 'What two screens share belongs in src/components or src/hooks.',
      from: {path: '^src/screens/([^/]+)/'},
      to: {path: '^src/screens/', pathNot: '^src/screens/$1/'}
    },
    {
      name: 'screens-without-navigators',
      from: {path: '^src/screens/'},
      to: {path: '^src/navigation/', dependencyTypesNot: ['type-only']}
    },
    {
      name: 'injected-services',
      comment: 'Only an entry point chooses an adapter. Other code takes services from context or a parameter.',
      from: {path: '^src/(components|hooks|navigation|queries|screens|store)/'},
      to: {
        path: '^src/service/',
        pathNot: ['/services\\.ts$', '/HealthStoreError\\.ts$'],
        dependencyTypesNot: ['type-only']
      }
    }
  ].map(rule => ({...rule, severity: 'error'})),
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: ['^dev/(dist|[.]expo)/', TESTS]},
    tsConfig: {fileName: 'tsconfig.json'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      extensions: ['.ts', '.tsx', '.ios.ts', '.android.ts', '.js', '.json', '.d.ts'],
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default', 'types'],
      mainFields: ['main', 'module', 'types']
    }
  }
}
