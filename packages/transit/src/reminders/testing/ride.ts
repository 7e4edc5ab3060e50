import { MINUTE, toTaipeiIso } from '../../index.ts';
import { UPDATED_AT, etaWith, patternThrough, vehicleWith } from '../../testing/network.ts';
import { arm, observe, planWatch, tick, withoutStale } from '../index.ts';

/** Tests tell the time in minutes after 08:00. */
export const at = (minute) => Date.parse(UPDATED_AT) + Math.round(minute * MINUTE);
export const iso = (minute) => toTaipeiIso(at(minute));

export function paced(pattern, minutes) {
  const calls = pattern.calls.map((call, index) => ({
    ...call,
    runSeconds: (minutes[index] ?? index * minutes) * 60,
  }));
  return { ...pattern, calls };
}

/** A city route with two minutes between stops. */
export const CITY = {
  route: { id: 'route', mode: 'bus' },
  patterns: [
    patternThrough('ABCDEFGHIJKLMNOP'),
    patternThrough('ABCJKP', 'express'),
    patternThrough('ABCDE', 'short'),
    patternThrough('PONMLKJIHGFEDCBA', 'back', 1),
  ].map((pattern) => paced(pattern, 2)),
  schedule: { trips: [], bands: [], hours: [] },
  holidays: new Set(),
};

/** One watch, armed at 08:00. Each step gives its state, which stays as it is once it has ended. */
export function ride(wish, { line = CITY, kind = 'reminder' } = {}) {
  const plan = planWatch(kind, { direction: 0, ...wish }, line);
  let state = arm(plan, at(0));
  const step = (next) => (state = state.state === 'armed' ? next() : state);

  function toVehicle([plate, order, changes], minute) {
    const pattern = line.patterns.find(({ id }) => id === (changes?.patternId ?? 'main'));
    const { lat, lon } = pattern.calls[order - 1].stop;
    const place = { lat, lon, nearStopOrder: order, direction: pattern.direction };
    return vehicleWith({ plate, ...place, updatedAt: iso(minute), ...changes });
  }

  return {
    wait: (minute) => step(() => tick(plan, state, at(minute))),
    /** Each of `buses` is `[plate, order, changes]`. */
    poll(minute, { eta, buses = [], offDuty = [] } = {}) {
      const row = { stopId: `main-${wish.stopId}`, updatedAt: iso(minute), ...eta };
      const vehicles = buses.map((bus) => toVehicle(bus, minute));
      const sighting = { etas: eta ? [etaWith(row)] : [], vehicles, offDuty };
      return step(() => observe(plan, state, withoutStale(sighting, at(minute)), at(minute)));
    },
  };
}

export const ARMED = { state: 'armed' };
export const fired = (details) => ({ state: 'fired', ...details });
export const expired = (reason) => ({ state: 'expired', reason });
