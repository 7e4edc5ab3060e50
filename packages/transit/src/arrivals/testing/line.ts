import { serviceWith } from '../../testing/network.ts';
import { instantAt, parseClock } from '../../time.ts';
import { RouteLayout, readEtas } from '../index.ts';

/** A Thursday. */
export const at = (clock, date = '2027-01-07') => instantAt(date, parseClock(clock));
export const NOW = at('08:00');
export const iso = (clock, date = '2027-01-07') => `${date}T${clock}:00+08:00`;

export const DAILY = serviceWith();
export const SUNDAYS = serviceWith({ weekdays: 1 });

/** Stops lie north of A in the alphabet's order, about 1.1 km apart. */
export const positionOf = (letter) => ({ lat: 25 + (letter.charCodeAt(0) - 65) / 100, lon: 121.5 });

/** `poles` is like `A B2 C`: B2 is another pole of stop B. Calls are five minutes apart. */
export function pattern(subRouteId, poles, direction = 0, id = `${subRouteId}.${direction}`) {
  const calls = poles.split(' ').map((stopId, index, all) => ({
    order: index + 1,
    sequence: (index + 1) * 10,
    stopId,
    stop: { id: stopId[0], ...positionOf(stopId) },
    visit: all.slice(0, index + 1).filter((other) => other[0] === stopId[0]).length,
    runSeconds: index * 300,
  }));
  return { id, routeId: 'R', direction, subRouteId, calls };
}

export const MAIN = pattern('S', 'A B C D');

export function row(stopId, { seconds, plate, last = false, ...rest } = {}) {
  const buses = seconds === undefined ? [] : [{ seconds, plate, last }];
  const state = seconds === undefined ? 'notDeparted' : 'running';
  return { routeId: 'R', stopId, at: NOW, state, buses, ...rest };
}

export function trip(clock, rest = {}) {
  return {
    patternId: MAIN.id,
    service: DAILY,
    departure: parseClock(clock),
    offsets: [0],
    ...rest,
  };
}

export function band(start, end) {
  return { patternId: MAIN.id, service: DAILY, start: parseClock(start), end: parseClock(end) };
}

export function etasOf(rows, { patterns = [MAIN], now = NOW, ...schedule } = {}) {
  const route = {
    layout: new RouteLayout(patterns),
    schedule: { trips: [], bands: [], hours: [], ...schedule },
    holidays: new Set(),
  };
  return readEtas(route, rows, now);
}

export const etaAt = (stopId, rows, options) =>
  etasOf(rows, options).find((eta) => eta.stopId === stopId);
