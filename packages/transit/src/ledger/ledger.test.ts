import { expect, test } from 'vitest';
import { DAY } from '../time.ts';
import { putItem, removeItem } from './index.ts';

const NOW = Date.parse('2027-01-07T00:00:00Z');
const two = ['a', 'b'].reduce((ledger, id) => putItem(ledger, { id }, NOW), {
  items: [],
  tombstones: [],
});

test('a change keeps the item in its place and stamps only it', () => {
  expect(putItem(two, { id: 'a', note: 'new' }, NOW + DAY).items).toEqual([
    { id: 'a', note: 'new', updatedAt: '2027-01-08T00:00:00.000Z' },
    { id: 'b', updatedAt: '2027-01-07T00:00:00.000Z' },
  ]);
});

test('a deletion leaves a tombstone, which bringing the item back removes', () => {
  const deleted = removeItem(two, 'a', NOW);
  expect(deleted).toMatchObject({ items: [{ id: 'b' }], tombstones: [{ id: 'a' }] });
  expect(putItem(deleted, { id: 'a' }, NOW).tombstones).toEqual([]);
});

test('a tombstone lasts 30 days', () => {
  const deleted = removeItem(two, 'a', NOW + DAY);
  expect(putItem(deleted, { id: 'c' }, NOW + 31 * DAY).tombstones).toHaveLength(1);
  expect(putItem(deleted, { id: 'c' }, NOW + 31 * DAY + 1).tombstones).toEqual([]);
});
