import { expect, test } from 'vitest';
import { rankEntries } from './ranking.ts';
import { packTerms } from './term-list.ts';

const ROUTES = { Taipei: ['205'], Kaohsiung: ['2051', '205-1', '205中華幹線'] };
const NAMES = Object.values(ROUTES).flat();
const areas = Object.entries(ROUTES).map(([area, names]) => ({
  area,
  names: packTerms(names.map((name) => ({ key: NAMES.indexOf(name), terms: [name] }))),
  codes: '',
  keywords: '',
}));

test('a local route known by its number comes before its namesake in another city', () => {
  const { keys } = rankEntries(areas, 'Kaohsiung', '205', 10);
  expect(keys.map((key) => NAMES[key])).toEqual(['205中華幹線', '205', '2051', '205-1']);
});
