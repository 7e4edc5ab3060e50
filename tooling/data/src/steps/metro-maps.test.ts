import { officialMap, systemsWithOfficialMap } from '@lailo/network/metro';
import { expect, test } from 'vitest';
import { build, busFiles } from '../testing/build.ts';
import { sequence, street } from '../testing/records.ts';

const oneRoute = busFiles('Taipei', { StopOfRoute: [sequence('TPE1', street('TPE'))] });
/** The signature and header of a 3 by 2 image. */
const PNG = Buffer.from('89504e470d0a1a0a0000000d49484452000000030000000208060000', 'hex');

test('a map is matched by its name and read by its content', async () => {
  const { bundle, report } = await build(oneRoute, {
    'metro-maps/Taichung.jpg': PNG,
    'metro-maps/README.md': 'Sources',
  });
  expect(await systemsWithOfficialMap(bundle)).toEqual(['TMRT']);
  expect(await officialMap(bundle, 'TMRT')).toEqual({
    width: 3,
    height: 2,
    uri: `data:image/png;base64,${PNG.toString('base64')}`,
  });
  expect(report.notes.filter((note) => note.startsWith('metro-maps'))).toEqual(
    ['taipei', 'new-taipei', 'taoyuan', 'kaohsiung'].map(
      (name) => `metro-maps/${name}: no official map`,
    ),
  );
});

test.each(['<html>Moved</html>', ''])(
  'a map that holds %j stops the build by name',
  async (text) => {
    await expect(build(oneRoute, { 'metro-maps/taipei.png': text })).rejects.toThrow(
      /taipei\.png is damaged/,
    );
  },
);
