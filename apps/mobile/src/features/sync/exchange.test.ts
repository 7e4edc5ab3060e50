import { damaged } from '@lailo/dev/testing/odd-input.ts';
import { DAY } from '@lailo/transit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSyncFile } from './file.ts';
import { household } from './testing/household.ts';

test('three devices converge under any order of edits and syncs, and lose nothing undeleted', async () => {
  const step = fc.tuple(
    fc.nat(2),
    fc.constantFrom('star', 'pin', 'raise', 'unstar', 'moveHome', 'sync', 'sync', 'waitAMonth'),
    fc.constantFrom(...'ABCDEF'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
      const { phones, syncAll } = household();
      for (const [index, action, stop] of steps) await phones[index][action](stop);
      await syncAll();

      const [first, ...rest] = phones.map(({ state }) => [
        state.file.favourites.items,
        state.file.places.items,
      ]);
      expect(rest).toEqual([first, first]);
      expect(first[0].filter((favourite) => favourite.pinnedToWidget).length).toBeLessThanOrEqual(
        4,
      );
      expect(first[1].length).toBeLessThanOrEqual(1);
      const stopsOf = (wanted) =>
        steps.filter(([, action]) => action === wanted).map(([, , stop]) => stop);
      const neverDeleted = stopsOf('star').filter((stop) => !stopsOf('unstar').includes(stop));
      expect(phones[0].stops()).toEqual(expect.arrayContaining(neverDeleted));
      expect(first[1][0]?.address).toBe(stopsOf('moveHome').at(-1));
    }),
    { seed: 1, numRuns: 150 },
  );
});

test("a device that was away for over 30 days doesn't bring a deleted favourite back", async () => {
  const { home, away, syncAll } = household();
  home.star('A');
  await syncAll();
  away.pin('A');
  away.star('B');
  home.unstar('A');
  home.waitAMonth();
  await home.sync();
  expect(home.state.file.favourites.tombstones).toEqual([]);
  await syncAll();
  expect([home.stops(), away.stops()]).toEqual([['B'], ['B']]);
});

test('an undone deletion holds against a device that only saw the deletion', async () => {
  const { home, away, syncAll } = household();
  home.star('A');
  await syncAll();
  const favourite = home.find('A');
  home.unstar('A');
  await syncAll();
  home.restore(favourite);
  await home.sync();
  away.waitAMonth();
  away.star('B');
  await syncAll();
  expect(away.stops()).toEqual(['A', 'B']);
});

test("a phone whose clock is behind another's can still change, delete and restore", async () => {
  const { home, away, syncAll } = household();
  away.state.clockError = -DAY;
  for (const stop of 'ABC') home.star(stop);
  const undone = home.find('C');
  home.unstar('C');
  await syncAll();
  away.pin('A');
  away.unstar('B');
  away.restore(undone);
  await syncAll();
  expect(home.stops()).toEqual(['A', 'C']);
  expect(home.find('A').pinnedToWidget).toBe(true);
});

test('a phone that lost its stored favourites gets them back', async () => {
  const { home, away, syncAll } = household();
  away.star('A');
  await syncAll();
  home.state.file.favourites = { items: [], tombstones: [] };
  await syncAll();
  expect([home.stops(), away.stops()]).toEqual([['A'], ['A']]);
});

test('a merge past the limit of 50 loses no favourite', async () => {
  const { phones, syncAll } = household();
  for (let stop = 0; stop < 80; stop++) phones[stop % 2].star(`stop${stop}`);
  await syncAll();
  expect(phones[2].stops()).toHaveLength(80);
});

test.each(['{"format":2}', '{"format":1,"favou'])(
  'leaves %s alone, even as its own file',
  async (text) => {
    const { cloud, home, away, syncAll } = household();
    home.star('A');
    await home.sync();
    const [name] = cloud.files.keys();
    cloud.files.set(name, text);
    await syncAll();
    expect(cloud.files.get(name)).toBe(text);
    expect(away.stops()).toEqual(['A']);
  },
);

test("no damage to another phone's file stops an exchange or costs a favourite", async () => {
  const { cloud, away } = household();
  away.pin('A');
  away.star('B');
  away.unstar('B');
  away.moveHome('1 Main Road');
  await away.sync();
  const [sound] = cloud.files.values();

  const survives = fc.asyncProperty(damaged(JSON.parse(sound)), async (file) => {
    const { cloud, home } = household(1000);
    cloud.files.set('lailo-other.json', JSON.stringify(file));
    home.star('C');
    await home.sync();
    expect(home.stops()).toContain('C');
    expect(readSyncFile(JSON.stringify(home.state.file))).toBeDefined();
  });
  await fc.assert(survives, { seed: 1, numRuns: 1000 });
});

test('signed out, data stays local without an error', async () => {
  const { cloud, home } = household();
  cloud.signedIn = false;
  home.star('A');
  expect(await home.sync()).toBe(false);
  expect([home.stops(), cloud.files.size]).toEqual([['A'], 0]);
});
