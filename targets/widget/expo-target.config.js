/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'TidemarkWidgets',
  displayName: 'Tidemark',
  bundleIdentifier: '.widgets',
  deploymentTarget: '17.0',
  entitlements: {'com.apple.security.application-groups': ['group.app.tidemark']}
}
