import { seedSnapshotAddresses } from '@lailo/dev/stack/addresses.ts';
import { nationalSnapshotDir } from '@lailo/dev/stack/index.ts';
import { distanceMetres, MINUTE } from '@lailo/transit';
import { SIGHTS } from '@lailo/transit/addresses';
import { beforeAll, describe, expect, it } from 'vitest';
import { sharedStack } from '../testing/stack.ts';
import { drawTrials } from './testing/trials.ts';

const TRIALS = 2000;

describe.skipIf(!process.env.SNAPSHOT_DIR)('/geocode on the real registers', () => {
  const stack = sharedStack();
  const find = (q) => stack.json(`/geocode?${new URLSearchParams({ q })}`);
  let trials;

  beforeAll(async () => {
    await seedSnapshotAddresses(nationalSnapshotDir, { databaseUrl: stack.databaseUrl });
    trials = drawTrials(nationalSnapshotDir, TRIALS);
  }, 15 * MINUTE);

  async function misses(form, among) {
    const missed = [];
    for (const trial of trials) {
      const isRight = (match) =>
        match.label.startsWith(trial.area) && distanceMetres(match, trial) <= 50;
      if (!(await find(trial[form])).slice(0, among).some(isRight)) missed.push(trial[form]);
    }
    return missed;
  }

  it('puts 99.5% first when city and district are typed', async () => {
    const missed = await misses('withArea', 1);
    expect(missed.length / TRIALS, missed.join('\n')).toBeLessThanOrEqual(0.005);
  });

  it('puts 98% in the first five when they are not', async () => {
    const missed = await misses('withoutArea', 5);
    expect(missed.length / TRIALS, missed.join('\n')).toBeLessThanOrEqual(0.02);
  });

  it('has a landmark for every sight that is named in English', async () => {
    for (const { en } of SIGHTS) expect((await find(en)).map(({ name }) => name)).toContain(en);
  });

  it.each([
    ['台北101', /^台北101（/],
    ['政大', /^國立政治大學（臺北市文山區/],
    ['台大醫院', /^國立[台臺]灣大學醫學院附設醫院（/],
    ['頂埔站出口2', /^頂埔站出口2/],
  ])('finds the landmark %s', async (text, label) => {
    expect((await find(text))[0].label).toMatch(label);
  });
});
