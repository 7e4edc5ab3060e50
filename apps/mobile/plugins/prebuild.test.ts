import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { localizableStrings } from '@lailo/contract/reminders';
import { LANGUAGES } from '@lailo/transit';
import { afterAll, beforeAll, expect, it } from 'vitest';

const APP = join(import.meta.dirname, '..');
let project;

const read = (path) => readFileSync(join(project, path), 'utf8');

// On a copy, so that a developer's own native projects are left alone.
beforeAll(async () => {
  await mkdir(join(APP, '.cache'), { recursive: true });
  project = await mkdtemp(join(APP, '.cache/prebuild-'));
  for (const part of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    const filter = (path) => !path.endsWith('.test.ts');
    await cp(join(APP, part), join(project, part), { recursive: true, filter });
  }
  await promisify(execFile)('npx', ['expo', 'prebuild', project, '--no-install'], {
    cwd: APP,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 300_000);

afterAll(() => rm(project, { recursive: true, force: true }));

it("makes Notifee's service one that Android lets run for a whole ride", () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const [service] = manifest.match(/<service[^>]*notifee.core.ForegroundService.*?<\/service>/s);
  expect(service).toContain('android:foregroundServiceType="specialUse"');
  expect(service).toContain('tools:replace="android:foregroundServiceType"');
  expect(service).toContain('android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
  expect(manifest).toContain('android.permission.FOREGROUND_SERVICE_SPECIAL_USE');
});

it("points Gradle at Notifee's core, and ships the status bar's icon", () => {
  const [, repositories] = read('android/gradle.properties').match(/extraMavenRepos=(.*)/);
  const [{ url }] = JSON.parse(repositories);
  expect(existsSync(join(url, 'app/notifee/core/maven-metadata.xml'))).toBe(true);
  expect(read('android/app/src/main/res/drawable-xxxhdpi/ic_notification.png')).toContain('PNG');
});

it('entitles iOS to time-sensitive pushes', () => {
  const entitlements = read('ios/Lailo/Lailo.entitlements');
  expect(entitlements).toMatch(/usernotifications\.time-sensitive<\/key>\s*<true\/>/);
  expect(entitlements).toContain('aps-environment');
});

it.each(LANGUAGES)('gives iOS the %s words for every pushed key', (language) => {
  const strings = read(`ios/Lailo/Supporting/${language}.lproj/Localizable.strings`);
  const entries = strings.split('\n').map((line) => line.match(/^(\w+) = "([^"\\]+)";$/).slice(1));
  expect(Object.fromEntries(entries)).toEqual(localizableStrings(language));
});
