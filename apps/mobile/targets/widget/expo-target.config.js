const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (app) => ({
  type: 'widget',
  name: 'LailoWidget',
  displayName: app.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  frameworks: ['JavaScriptCore'],
  entitlements: { [APP_GROUPS]: app.ios.entitlements[APP_GROUPS] },
});
