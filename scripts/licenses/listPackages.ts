import {readFileSync} from 'node:fs'

interface LockedPackage {
  dependencies?: Record<string, string>
}

/** Declared as production dependencies, but run only in a build, in a development client or in a browser. */
const UNSHIPPED_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@types\//,
  /^@bacons\//,
  /^babel-/,
  /^metro-(?!runtime$)/,
  /^@expo\/(cli|config|devtools|env|expo-modules-macros|fingerprint|local-build|log-box|metro|plist|schema-utils|image-utils|spawn-async)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^expo-(build-properties|dev-client|modules-autolinking)$/,
  /^(commander|convert-source-map|hermes-compiler|html2canvas|meow|react-devtools-core|tinyglobby|ws|yargs)$/
]

/** Node's resolution: the nearest node_modules directory at or above `parentPath` that has `name`. */
function resolvePackagePath(packages: Record<string, LockedPackage>, parentPath: string, name: string): string {
  const path = parentPath === '' ? `node_modules/${name}` : `${parentPath}/node_modules/${name}`
  if (path in packages) return path
  if (parentPath === '') throw new Error(`package-lock.json has no entry for dependency "${name}".`)
  return resolvePackagePath(packages, parentPath.slice(0, Math.max(parentPath.lastIndexOf('/node_modules/'), 0)), name)
}

/** The directories of the production dependencies and of their transitive dependencies. */
export function listPackagePaths(): string[] {
  const {packages}: {packages: Record<string, LockedPackage>} = JSON.parse(readFileSync('package-lock.json', 'utf8'))
  const paths = new Set([''])
  // A Set iterator also visits the entries that are added during the iteration.
  for (const path of paths) {
    for (const name of Object.keys(packages[path].dependencies ?? {})) {
      if (!UNSHIPPED_PATTERNS.some(pattern => pattern.test(name))) paths.add(resolvePackagePath(packages, path, name))
    }
  }
  return [...paths].slice(1).sort()
}
