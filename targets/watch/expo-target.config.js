/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'TidemarkWatch',
  displayName: 'Tidemark',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../src/assets/icon.png',
  frameworks: ['HealthKit', 'UserNotifications', 'WatchConnectivity', 'WidgetKit'],
  entitlements: {
    'com.apple.security.application-groups': ['group.app.tidemark'],
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.background-delivery': true
  }
}
