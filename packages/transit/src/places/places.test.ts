import { expect, test } from 'vitest';
import { faultOfLabel, inShownOrder, nameOfLabel, savePlace } from './index.ts';

const NOW = Date.parse('2027-01-07T00:00:00Z');

function saveAll(...drafts) {
  return drafts.reduce(
    (ledger, [id, label]) => savePlace(ledger, { id, label, address: id, lat: 25, lon: 121 }, NOW),
    { items: [], tombstones: [] },
  );
}

test.each([
  ['', 'empty'],
  [' \u3000\u200b\n', 'empty'],
  ['a', undefined],
  [` ${'字'.repeat(20)} `, undefined],
  ['𠮷'.repeat(20), undefined],
  ['e\u0301'.repeat(20), undefined],
  ['字'.repeat(21), 'tooLong'],
])('the label %j has the fault %s', (label, fault) => {
  expect(faultOfLabel(label)).toBe(fault);
});

test('a label is saved without stray spacing', () => {
  expect(saveAll(['a', '  阿嬤\u3000 家\n']).items[0].label).toBe('阿嬤 家');
});

test('Home and Work follow the language, and other labels stay as typed', () => {
  expect(nameOfLabel('ＨＯＭＥ').zh).toBe('住家');
  expect(nameOfLabel('公司').en).toBe('Work');
  expect(nameOfLabel('健身房').en).toBe('健身房');
});

test('a new Home replaces the old one across languages, leaving its tombstone', () => {
  expect(saveAll(['old', '住家'], ['new', 'Home'])).toMatchObject({
    items: [{ id: 'new' }],
    tombstones: [{ id: 'old' }],
  });
});

test('renaming keeps the place', () => {
  expect(saveAll(['a', 'gym'], ['a', 'Gym'])).toMatchObject({
    items: [{ id: 'a', label: 'Gym' }],
    tombstones: [],
  });
});

test('Home and Work come first', () => {
  const { items } = saveAll(['a', 'Gym'], ['b', '公司'], ['c', 'Dentist'], ['d', 'Home']);
  expect(inShownOrder(items).map(({ id }) => id)).toEqual(['d', 'b', 'a', 'c']);
});
