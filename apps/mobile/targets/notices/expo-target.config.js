const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (app) => ({
  type: 'notification-service',
  name: 'LailoNotices',
  bundleIdentifier: '.notices',
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS]: app.ios.entitlements[APP_GROUPS] },
});
