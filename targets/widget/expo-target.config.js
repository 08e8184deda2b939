/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = config => ({
  type: 'widget',
  name: 'TickjotWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '18.0',
  entitlements: config.ios.entitlements,
});
