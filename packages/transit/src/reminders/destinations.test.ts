import { expect, it } from 'vitest';
import { patternThrough, stopNamed, vehicleWith } from '../testing/network.ts';
import { destinationsFrom, onBoardCandidates } from './index.ts';

const ref = (letter) => ({ stop: stopNamed(letter), visit: 1 });
const listed = (...given) =>
  destinationsFrom(...given).map(({ call, pattern }) => `${call.stop.id} ${pattern.id}`);

it('offers each later stop once, by the first variant that reaches it', () => {
  const patterns = [patternThrough('ABCD'), patternThrough('ABXD', 'detour')];
  expect(listed(patterns, ref('B'))).toEqual(['C main', 'D main', 'X detour']);
});

it("keeps to a coach's rules of boarding", () => {
  const coach = patternThrough('ABCD');
  coach.calls[1].boarding = 'boardOnly';
  coach.calls[2].boarding = 'alightOnly';
  expect(listed([coach], ref('A'))).toEqual(['C main', 'D main']);
  expect(listed([coach], ref('C'))).toEqual([]);
});

it('takes a rider to be on the bus beside the phone, or else on the nearest to arriving', () => {
  const vehicles = [
    { plate: 'BEHIND', nearStopOrder: 1, ...stopNamed('A') },
    { plate: 'AHEAD', nearStopOrder: 2, ...stopNamed('M') },
  ].map(vehicleWith);
  const likeliest = (rider) =>
    onBoardCandidates(vehicles, [patternThrough('AMZ')], ref('Z'), rider)[0].vehicle.plate;
  expect([likeliest(stopNamed('B')), likeliest(undefined)]).toEqual(['BEHIND', 'AHEAD']);
});
