import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { copyApp } from './app-copy.ts';

/** Neither Hermes, React Native nor Expo can be relied on for these. */
const NOT_ON_A_PHONE = new RegExp(
  [
    /\.(toSorted|isSubsetOf|isSupersetOf|symmetricDifference|toBase64|toHex)\(/,
    /\b((Object|Map)\.groupBy|Array\.fromAsync|AbortSignal\.(timeout|any)|Iterator\.from)\(/,
    /\.(keys|values|entries)\(\)\.(map|filter|find|some|every|flatMap|take|toArray)\(/,
    /\bIntl\.(Segmenter|ListFormat|RelativeTimeFormat|DisplayNames|DurationFormat)/,
    /(?<![\w.-])(crypto|document|localStorage|sessionStorage|Buffer)\.[a-z]/,
  ]
    .map(({ source }) => source)
    .join('|'),
);

let app;

beforeAll(async () => {
  app = await copyApp();
  await app.shipBundle('tdx');
  await app.configure('https://relay.test');
  await app.run`expo export --platform ios --platform android --source-maps`;
}, 1_200_000);

afterAll(() => app?.remove());

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let files;

  beforeAll(async () => {
    const folder = join('dist/_expo/static/js', platform);
    const map = (await readdir(join(app.root, folder))).find((file) => file.endsWith('.map'));
    const { sources, sourcesContent } = JSON.parse(await app.read(join(folder, map)));
    files = sources.map((path, index) => ({ path, text: sourcesContent[index] }));
  });

  const pathsLike = (pattern) => files.map(({ path }) => path).filter((path) => pattern.test(path));

  test('has the real adapters and no stand-in', () => {
    expect(pathsLike(/\/src\/device\/index\.ts$/)).toHaveLength(1);
    expect(pathsLike(/^\/(dev|test)\/|\/testing\/|maplibre-gl|sql\.js/)).toEqual([]);
  });

  test('ships the network', async () => {
    const { fileMetadata } = JSON.parse(await app.read('dist/metadata.json'));
    expect(fileMetadata[platform].assets.filter(({ ext }) => ext === 'db')).toHaveLength(1);
  });

  test('has no code of ours that needs a browser or Node', () => {
    const ours = files.filter(({ path }) => !path.includes('node_modules'));
    expect(ours.length).toBeGreaterThan(100);
    const uses = ours.map(({ path, text }) => [path, NOT_ON_A_PHONE.exec(text)?.[0]]);
    expect(uses.filter(([, use]) => use)).toEqual([]);
  });
});
