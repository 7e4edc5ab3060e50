import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startSimulator } from '@lailo/dev/simulator/index.ts';
import { TdxClient } from '@lailo/tdx';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildBundle } from '../build-bundle.ts';
import { busFiles, temporaryFolder, writeFiles } from '../testing/build.ts';
import { sequence, street } from '../testing/records.ts';
import { fetchSnapshot } from './fetch-snapshot.ts';
import { tdxDownloads } from './tdx.ts';

vi.setConfig({ testTimeout: 60_000 });

const published = {
  ...busFiles('Taipei', { StopOfRoute: [sequence('TPE1', street('TPE'))] }),
  ...busFiles('InterCity', { StopOfRoute: [sequence('THB1', street('THB'))] }),
  'tdx/v2/Rail/Metro/FirstLastTimetable/TRTC.json.gz': [
    { StationID: 'BL01', DestinationStaionID: 'BL23' },
  ],
};
const FILES = Object.keys(published);

async function setUp(credentials = {}) {
  const [snapshotDir, folder] = [temporaryFolder(), temporaryFolder()];
  writeFiles(snapshotDir, published);
  const { environment, control, stop } = await startSimulator({ snapshotDir });
  const client = new TdxClient({
    clientId: environment.TDX_CLIENT_ID,
    clientSecret: environment.TDX_CLIENT_SECRET,
    baseUrl: environment.TDX_BASE_URL,
    tokenUrl: environment.TDX_TOKEN_URL,
    callsPerMinute: 600_000,
    retries: 0,
    ...credentials,
  });
  onTestFinished(() => client.close().then(stop));

  const all = tdxDownloads(client);
  async function run({ files = FILES, freshSince = Infinity } = {}) {
    const downloads = all.filter(({ file }) => files.includes(file));
    const outcomes = [];
    for await (const { outcome } of fetchSnapshot(folder, downloads, freshSince))
      outcomes.push(outcome);
    return outcomes;
  }
  return { folder, control, run, everything: all.map(({ file }) => file) };
}

test('what TDX has becomes a snapshot that builds, and what it lacks is no failure', async () => {
  const { folder, run, everything } = await setUp();
  expect(new Set(await run({ files: everything }))).toEqual(new Set(['saved', 'empty']));
  const { coverage } = await buildBundle({
    snapshotDir: folder,
    outFile: join(folder, 'network.db'),
  });
  expect(coverage).toMatchObject({ Taipei: { patterns: 1 }, InterCity: { patterns: 1 } });
});

test('a second run asks only for what the first did not save', async () => {
  const { control, run } = await setUp();
  await run({ files: FILES.slice(0, 2) });
  expect(await run({ freshSince: 0 })).toEqual(['fresh', 'fresh', 'saved']);
  expect((await control.usage()).calls).toBe(3);
});

test.each([
  ['empty', 'empty'],
  ['malformed', 'failed'],
  ['serverError', 'failed'],
])('a TDX answer that is %s never replaces good data', async (outage, outcome) => {
  const { folder, control, run } = await setUp();
  await run();
  const good = readFileSync(join(folder, FILES[0]));
  await control.startOutage(outage);
  expect(await run({ files: FILES.slice(0, 2) })).toEqual([outcome, outcome]);
  expect(readFileSync(join(folder, FILES[0]))).toEqual(good);
});

test('it gives up when TDX stays down', async () => {
  const { control, run, everything } = await setUp();
  await control.startOutage('serverError');
  await expect(run({ files: everything })).rejects.toThrow(/TDX answered 5\d\d/);
  expect((await control.usage()).log).toHaveLength(3);
});

test('wrong keys stop it at once', async () => {
  const { run } = await setUp({ clientSecret: 'mistyped' });
  await expect(run({ files: FILES.slice(0, 1) })).rejects.toThrow('TDX_CLIENT_SECRET');
});
