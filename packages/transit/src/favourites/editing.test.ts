import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { removeItem } from '../ledger/index.ts';
import { DAY } from '../time.ts';
import { addFavourite, moveFavourite, pinFavourite, restoreFavourite } from './editing.ts';
import { MAX_PINS, starredStop } from './model.ts';

const NOW = Date.parse('2027-01-07T00:00:00Z');
const EMPTY = { items: [], tombstones: [] };

const stop = (id) => ({
  ...starredStop({ id: `S${id}`, name: { zh: '站', en: 'Stop' }, lat: 25, lon: 121, heading: 'N' }),
  id: String(id),
});
const listOf = (count, add = addFavourite) =>
  Array.from({ length: count }).reduce((list, _, id) => add(list, stop(id), NOW), EMPTY);
const ids = (list) => list.items.map(({ id }) => id).join('');

describe('favourites', () => {
  it('keeps one of each, and at most 50', () => {
    expect(ids(addFavourite(listOf(2), { ...stop(0), id: 'again' }, NOW))).toBe('01');
    expect(addFavourite(listOf(50), stop(50), NOW)).toBe('tooManyFavourites');
  });

  it('stars a stop that is pinned, and refuses a fifth pin', () => {
    expect(listOf(1, pinFavourite).items).toMatchObject([{ refId: 'S0', pinnedToWidget: true }]);
    expect(pinFavourite(listOf(4, pinFavourite), stop(4), NOW)).toBe('tooManyPins');
    expect(pinFavourite(listOf(50), stop(50), NOW)).toBe('tooManyFavourites');
    expect(pinFavourite(listOf(50), stop(7), NOW).items[7].pinnedToWidget).toBe(true);
  });

  it('stamps only those that a move shifts', () => {
    const moved = moveFavourite(listOf(4), { id: '2', to: 1 }, NOW + DAY);
    expect(ids(moved)).toBe('0213');
    const stamped = moved.items.map(({ updatedAt }) => Date.parse(updatedAt) > NOW);
    expect(stamped).toEqual([false, true, true, false]);
  });

  it('undoes a deletion in place, as a newer change', () => {
    const list = listOf(3);
    const restored = restoreFavourite(removeItem(list, '1', NOW), list.items[1], NOW + 5);
    expect(ids(restored)).toBe('012');
    expect(restored.tombstones).toEqual([]);
    expect(Date.parse(restored.items[1].updatedAt)).toBeGreaterThan(NOW);
  });

  it('stays consistent through any edits', () => {
    const edit = fc.tuple(
      fc.constantFrom('add', 'pin', 'move', 'remove', 'undo'),
      fc.nat(7),
      fc.nat(7),
    );
    fc.assert(
      fc.property(fc.array(edit, { maxLength: 60, size: 'max' }), (edits) => {
        let [list, removed] = [EMPTY, undefined];
        for (const [step, [name, index, to]] of edits.entries()) {
          const [fresh, known] = [{ ...stop(index), id: `#${step}` }, list.items[index]];
          const result = {
            add: () => addFavourite(list, fresh, NOW),
            pin: () => pinFavourite(list, fresh, NOW),
            move: () => known && moveFavourite(list, { id: known.id, to }, NOW),
            remove: () => known && removeItem(list, (removed = known).id, NOW),
            undo: () => removed && restoreFavourite(list, removed, NOW),
          }[name]();
          if (typeof result === 'object') list = result;
        }
        const { items, tombstones } = list;
        const orders = items.map(({ order }) => order);
        expect(orders).toEqual([...orders].sort((a, b) => a - b));
        expect(new Set(items.map(({ refId }) => refId)).size).toBe(items.length);
        expect(items.filter((each) => each.pinnedToWidget).length).toBeLessThanOrEqual(MAX_PINS);
        expect(tombstones.filter(({ id }) => items.some((each) => each.id === id))).toEqual([]);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
