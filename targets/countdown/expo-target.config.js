const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'RefikCountdown',
  displayName: config.name,
  bundleIdentifier: '.countdown',
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
