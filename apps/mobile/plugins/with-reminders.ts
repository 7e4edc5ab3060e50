import { cp } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { withBuildProperties } from 'expo-build-properties';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const SERVICE = 'app.notifee.core.ForegroundService';
const SERVICE_PURPOSE =
  'Follows a bus that the rider asked to be reminded of, and stops when the reminder ends.';

/** Notifee declares its service as a `shortService`, which Android ends after three minutes. */
const withLastingService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const service = {
      $: {
        'android:name': SERVICE,
        'android:foregroundServiceType': 'specialUse',
        'tools:replace': 'android:foregroundServiceType',
      },
      property: {
        $: {
          'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
          'android:value': SERVICE_PURPOSE,
        },
      },
    };
    const others = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE) ?? [];
    application.service = [...others, service];
    AndroidConfig.Permissions.ensurePermission(
      manifest,
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
    );
    return mod;
  });

/** Notifee's core ships inside its npm package, where Gradle doesn't look by itself. */
const withNotifeeRepository: ConfigPlugin = (config) => {
  const notifee = require.resolve('@notifee/react-native/package.json');
  const extraMavenRepos = [join(dirname(notifee), 'android/libs')];
  return withBuildProperties(config, { android: { extraMavenRepos } });
};

const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        join(projectRoot, 'assets/icon-notification.png'),
        join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/ic_notification.png'),
      );
      return mod;
    },
  ]);

/** Lets a reminder through a Focus. Xcode changes the environment when it signs a release. */
const withTimeSensitivePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['aps-environment'] ??= 'development';
    mod.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return mod;
  });

const withReminders: ConfigPlugin = (config) =>
  withPlugins(config, [
    withLastingService,
    withNotifeeRepository,
    withNotificationIcon,
    withTimeSensitivePush,
  ]);

export default withReminders;
