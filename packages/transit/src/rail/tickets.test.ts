import { expect, test } from 'vitest';
import { ask, train } from './testing/railway.ts';
import { ticketsForChange, totalFare } from './tickets.ts';

const tariff = (type, way, price) => ({
  type,
  way,
  fares: [{ cabin: 'standard', passenger: 'adult', price }],
});

const TARIFFS = {
  '1000 7360': [tariff('local', 'clockwise', 73), tariff('tzeChiang', 'clockwise', 114)],
  '7360 7332': [tariff('local', 'clockwise', 33)],
  '1000 7332': [tariff('local', 'anticlockwise', 1360), tariff('local', 'clockwise', 103)],
  '1000 4400': [tariff('tzeChiang', 'anticlockwise', 994), tariff('tzeChiang', 'clockwise', 1286)],
  '4400 4340': [tariff('local', 'clockwise', 22)],
};

function fareOf(first, second) {
  const [change] = ask([first, second], '1000', second.summary.terminus).connections;
  const tickets = ticketsForChange(change.first, change.second);
  const tariffs = tickets.map(({ pair }) => TARIFFS[`${pair.from} ${pair.to}`]);
  return totalFare(tickets, tariffs);
}

const toRuifang = (type) => train('1', '1000 08:00, 7360 08:40', { type });
const toShifen = train('2', '7360 09:00, 7332 09:30');

test('two local trains cost the through fare', () => {
  expect(fareOf(toRuifang('fastLocal'), toShifen)).toBe(103);
});

test('a reserved train and a local one cost a ticket each', () => {
  expect(fareOf(toRuifang('puyuma'), toShifen)).toBe(114 + 33);
});

test('a leg the long way round is charged that way', () => {
  const east = train('1', '1000 09:00, 7000 11:00, 6000 13:00, 4400 15:00', { type: 'emu3000' });
  expect(fareOf(east, train('2', '4400 15:15, 4340 15:30'))).toBe(1286 + 22);
});

test('there is no total while one fare is unknown', () => {
  expect(fareOf(toRuifang('chuKuang'), toShifen)).toBeUndefined();
});
