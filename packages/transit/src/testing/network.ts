import type { Eta, Pattern, Service, Stop, Trip, Vehicle } from '../index.ts';

/** Stops are letters, set about 110 m apart along a meridian. */
export function stopNamed(letter: string): Stop {
  const index = letter.charCodeAt(0) - 'A'.charCodeAt(0);
  return {
    id: letter,
    kind: 'bus',
    name: { zh: letter, en: letter },
    lat: 25 + index / 1000,
    lon: 121.5,
    heading: null,
    city: 'Taipei',
    townId: null,
    siteId: index,
  };
}

/** Calls are ten minutes apart, at poles of the pattern's own. */
export function patternThrough(letters: string, id = 'main', direction: 0 | 1 = 0): Pattern {
  const name = { zh: id, en: id };
  return {
    id,
    routeId: 'route',
    direction,
    subRouteId: id,
    name,
    headsign: name,
    description: null,
    operatorIds: [],
    calls: [...letters].map((letter, index) => ({
      order: index + 1,
      sequence: index + 1,
      stopId: `${id}-${letter}`,
      stop: stopNamed(letter),
      visit: letters.slice(0, index).split(letter).length,
      boarding: 'both',
      runSeconds: index * 600,
    })),
  };
}

export function serviceWith(changes: Partial<Service> = {}): Service {
  return {
    weekdays: 0b1111111,
    holidays: null,
    added: [],
    cancelled: [],
    doubtful: [],
    ...changes,
  };
}

export function tripWith(changes: Partial<Trip>): Trip {
  return {
    patternId: 'main',
    operatorId: null,
    service: serviceWith(),
    departure: 480,
    offsets: [0],
    ...changes,
  };
}

export const UPDATED_AT = '2027-01-07T08:00:00+08:00';

export function etaWith(changes: Partial<Eta>): Eta {
  return {
    routeId: 'route',
    direction: 0,
    stopId: 'main-A',
    seconds: null,
    status: 'normal',
    updatedAt: UPDATED_AT,
    ...changes,
  };
}

export function vehicleWith(changes: Partial<Vehicle>): Vehicle {
  return {
    plate: 'KKA-0001',
    routeId: 'route',
    direction: 0,
    patternId: 'main',
    lat: 25,
    lon: 121.5,
    nearStopOrder: 1,
    atStop: false,
    updatedAt: UPDATED_AT,
    ...changes,
  };
}
