import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { localizableStrings } from '@lailo/contract/reminders';
import { widgetTimelineSchema } from '@lailo/contract/surfaces';
import { boardOf, etaOf, NOW } from '@lailo/mobile/src/features/surfaces/testing/board.ts';
import { LANGUAGES } from '@lailo/transit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { copyApp } from './app-copy.ts';

const APP_GROUP = /application-groups<\/key>\s*<array>\s*<string>group\.tw\.lailo\.app</;
const TRACKERS =
  /firebase|crashlytics|analytics|admob|services-ads|mobile-ads|appsflyer|amplitude|mixpanel|sentry|fbsdk|onesignal|expo-insights/i;

let app;

const has = (path) => existsSync(join(app.root, path));
const allOf = (pattern, text) => [...text.matchAll(pattern)].map((match) => match[1]).sort();
const keysIn = async (plist) => allOf(/<key>(.*?)</g, await app.read(plist));

beforeAll(async () => {
  app = await copyApp();
  await app.run`expo prebuild --no-install`;
}, 300_000);

afterAll(() => app?.remove());

describe('iOS', () => {
  it('builds and embeds the two extensions and the watch app', async () => {
    const project = await app.read('ios/Lailo.xcodeproj/project.pbxproj');
    expect(new Set(allOf(/PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g, project))).toEqual(
      new Set([
        'tw.lailo.app',
        'tw.lailo.app.notices',
        'tw.lailo.app.watch',
        'tw.lailo.app.widget',
      ]),
    );
    expect(project).toContain('LailoWidget.appex in Embed Foundation Extensions');
    expect(project).toContain('LailoNotices.appex in Embed Foundation Extensions');
    // What apple-targets writes when a target has no Info.plist, and the App Store refuses.
    expect(await app.read('targets/notices/Info.plist')).not.toContain('TRUEPREDICATE');
    expect(project).toContain('LailoWatch.app in Embed Watch Content');
    expect(project).toMatch(/WKCompanionAppBundleIdentifier = "?tw\.lailo\.app"?;/);
  });

  it('uses scenes, and still starts its code when the watch wakes it without one', async () => {
    const delegate = await app.read('ios/Lailo/AppDelegate.swift');
    expect(await app.read('ios/Lailo/Info.plist')).toContain('EXExpoAppSceneDelegate');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).toMatch(/let factory = .*initializeReactHost.*didFinishLaunchingWith/s);
    expect(delegate).not.toContain('startReactNative');
  });

  it('has the entitlements that it uses and no others', async () => {
    const main = 'ios/Lailo/Lailo.entitlements';
    expect(await keysIn(main)).toEqual([
      'aps-environment',
      'com.apple.developer.icloud-container-environment',
      'com.apple.developer.icloud-container-identifiers',
      'com.apple.developer.icloud-services',
      'com.apple.developer.ubiquity-container-identifiers',
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]);
    expect(await app.read(main)).toMatch(/time-sensitive<\/key>\s*<true\/>/);
    expect(await app.read(main)).toContain('iCloud.tw.lailo.app');
    expect(await app.read(main)).toMatch(APP_GROUP);
  });

  it.each(['LailoWidget', 'LailoNotices'])('entitles %s to the app group alone', async (target) => {
    const entitlements = `ios/.targets/${target}/generated.entitlements`;
    expect(await keysIn(entitlements)).toEqual(['com.apple.security.application-groups']);
    expect(await app.read(entitlements)).toMatch(APP_GROUP);
  });

  it('allows Live Activities, and asks only for the location while in use', async () => {
    const keys = await keysIn('ios/Lailo/Info.plist');
    expect(keys).toContain('NSSupportsLiveActivities');
    expect(keys).not.toContain('UIBackgroundModes');
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocationWhenInUseUsageDescription',
      // Never asked for, but the App Store refuses expo-location without it.
      'NSMotionUsageDescription',
    ]);
  });

  it('asks for the local network in a debug build alone', async () => {
    const project = await app.read('ios/Lailo.xcodeproj/project.pbxproj');
    const plists = project.matchAll(/INFOPLIST_FILE = "?Lailo\/([\w.-]+).*?name = (\w+);/gs);
    expect([...plists].map(([, file, build]) => `${build} ${file}`)).toEqual([
      'Debug Debug-Info.plist',
      'Release Info.plist',
    ]);
    const released = await keysIn('ios/Lailo/Info.plist');
    const debugged = await keysIn('ios/Lailo/Debug-Info.plist');
    expect(debugged.filter((key) => !released.includes(key))).toEqual([
      'NSBonjourServices',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it.each(LANGUAGES)('has the %s words for its prompt and every pushed key', async (language) => {
    const folder = `ios/Lailo/Supporting/${language}.lproj`;
    const lines = (await app.read(`${folder}/Localizable.strings`)).split('\n');
    const entries = lines.map((line) => line.match(/^(\w+) = "([^"\\]+)";$/).slice(1));
    expect(Object.fromEntries(entries)).toEqual(localizableStrings(language));
    expect(await app.read(`${folder}/InfoPlist.strings`)).toContain('NSLocationWhenInUse');
  });

  it('declares that it does not track, and why it reads the app group', async () => {
    const extensions = ['widget', 'notices'].map((name) => `targets/${name}/generated/app-group`);
    for (const target of ['ios/Lailo', ...extensions]) {
      const manifest = await app.read(`${target}/PrivacyInfo.xcprivacy`);
      expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
      expect(manifest).toContain('1C8F.1');
    }
  });

  it('has a dark icon and an icon for the watch', async () => {
    const icons = await app.read('ios/Lailo/Images.xcassets/AppIcon.appiconset/Contents.json');
    expect(icons).toContain('"dark"');
    expect(has('targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json')).toBe(true);
  });

  it.each(['widget', 'watch'])(
    'gives the %s the app’s types, colours and words',
    async (target) => {
      const read = (path) => app.read(`targets/${target}/generated/${path}`);
      const { colors } = JSON.parse(await read('Palette.xcassets/brand.colorset/Contents.json'));
      const { strings } = JSON.parse(await read('Localizable.xcstrings'));
      expect(await read('common/Frames.swift')).toContain('struct FrameRow');
      expect(colors[1].color.components).toMatchObject({
        red: '0x4C',
        green: '0xC3',
        blue: '0xA5',
      });
      expect(strings.favourites.localizations['zh-Hant'].stringUnit.value).toBe('最愛');
    },
  );

  it('gives the widget rules that run on a bare JavaScript engine', async () => {
    const context = {};
    runInNewContext(await app.read('targets/widget/generated/rules.jsbundle'), context);
    const [board, answer] = [boardOf('A'), [etaOf('307', 300)]].map((it) => JSON.stringify(it));
    const timeline = JSON.parse(context.rules.timeline(board, answer, 338, 158, NOW));
    const [first] = widgetTimelineSchema.parse(timeline).frames;
    expect(first.lines[0][0].rows[0].time.text).toBe('08:05');
    expect(has('targets/widget/generated/CountdownAttributes.swift')).toBe(true);
  });
});

describe('Android', () => {
  const read = (path) => app.read(`android/app/src/main/${path}`);

  it('asks for the permissions that it uses, and takes back those of its libraries', async () => {
    const manifest = await read('AndroidManifest.xml');
    expect(allOf(/<uses-permission android:name="[\w.]+\.(\w+)"(?!.*"remove")/g, manifest)).toEqual(
      [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'FOREGROUND_SERVICE_SPECIAL_USE',
        'INTERNET',
        'VIBRATE',
      ],
    );
    expect(manifest).toContain('READ_EXTERNAL_STORAGE" tools:node="remove"');
  });

  it('makes Notifee’s service one that may run for a whole ride', async () => {
    const manifest = await read('AndroidManifest.xml');
    const [service] = manifest.match(/<service[^>]*notifee.core.ForegroundService.*?<\/service>/s);
    expect(service).toContain('android:foregroundServiceType="specialUse"');
    expect(service).toContain('tools:replace="android:foregroundServiceType"');
    expect(service).toContain('android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
    expect(allOf(/<service android:name="(.*?)"/g, manifest)).toEqual([
      'app.notifee.core.ForegroundService',
      'com.reactnativeandroidwidget.RNWidgetCollectionService',
    ]);
  });

  it('points Gradle at Notifee’s core', async () => {
    const properties = await app.read('android/gradle.properties');
    const [{ url }] = JSON.parse(properties.match(/extraMavenRepos=(.*)/)[1]);
    expect(existsSync(join(url, 'app/notifee/core/maven-metadata.xml'))).toBe(true);
  });

  it('has a resizable widget, named in both languages', async () => {
    const manifest = await read('AndroidManifest.xml');
    expect(allOf(/<receiver android:name="(.*?)"/g, manifest)).toEqual(['.widget.PinnedStops']);
    expect(await read('java/tw/lailo/app/widget/PinnedStops.java')).toContain('RNWidgetProvider');

    const provider = await read('res/xml/widgetprovider_pinnedstops.xml');
    expect(provider).toContain('android:resizeMode="horizontal|vertical"');
    const names = allOf(/@string\/(widget\w+)/g, manifest + provider);
    expect(names).toHaveLength(2);
    for (const values of ['values', 'values-b+en', 'values-b+zh+Hant']) {
      expect(allOf(/name="(widget\w+)"/g, await read(`res/${values}/strings.xml`))).toEqual(names);
    }
  });

  it('opens its own links', async () => {
    expect(allOf(/android:scheme="(.*?)"/g, await read('AndroidManifest.xml'))).toContain('lailo');
  });

  it('has adaptive, themed and status-bar icons', async () => {
    const icon = await read('res/mipmap-anydpi-v26/ic_launcher.xml');
    expect(allOf(/<(\w+) android:drawable/g, icon)).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
    expect(await read('res/drawable-xxxhdpi/ic_notification.png')).toContain('PNG');
  });
});

/** The folders of the native libraries that Expo and React Native link. */
async function linkedFolders(platform) {
  const ask = async (command) => {
    const { stdout } = await app.run`expo-modules-autolinking ${command} -p ${platform} --json`;
    return JSON.parse(stdout);
  };
  const { modules } = await ask('resolve');
  const { dependencies } = await ask('react-native-config');
  return [
    ...modules.flatMap(({ pods, projects }) => pods ?? projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms[platform]),
  ].map((library) => library.sourceDir ?? library.podspecDir ?? join(library.podspecPath, '..'));
}

it.each([
  ['ios', ['ios']],
  ['android', ['android', 'android/app']],
])(
  '%s links our module, and no Firebase, analytics or ad library',
  async (platform, own) => {
    const linked = await linkedFolders(platform);
    expect(linked).toContain(join(app.root, 'modules/surfaces', platform));

    const recipes = [];
    for (const folder of [...linked, ...own.map((path) => join(app.root, path))]) {
      const names = (await readdir(folder)).filter((name) =>
        /^Podfile$|podspec$|^build\.gradle/.test(name),
      );
      recipes.push(...names.map((name) => join(folder, name)));
    }
    expect(recipes.length).toBeGreaterThanOrEqual(linked.length);
    for (const path of recipes) {
      expect((await readFile(path, 'utf8')).match(TRACKERS)?.[0], path).toBeUndefined();
    }
  },
  120_000,
);
