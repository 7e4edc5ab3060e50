import type { ExpoConfig } from 'expo/config';

/** Apple's reason codes. CocoaPods adds those that libraries declare for themselves. */
const REASONS = {
  // The app's own settings, and what it leaves for its widget.
  UserDefaults: ['CA92.1', '1C8F.1'],
  // Files in the app's own containers.
  FileTimestamp: ['C617.1'],
  // Timers.
  SystemBootTime: ['35F9.1'],
  // Whether there is room to write.
  DiskSpace: ['E174.1'],
};

export const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
} satisfies NonNullable<ExpoConfig['ios']>['privacyManifests'];

/** Expo's template and our libraries ask for these, for features that the app doesn't use. */
export const blockedPermissions = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];
