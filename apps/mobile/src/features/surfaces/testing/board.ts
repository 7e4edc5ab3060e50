import { READING_WORDS } from '../frames/board.ts';

export const NOW = Date.parse('2027-01-07T08:00:00+08:00');

/** Stops are letters, and the same routes call at each. */
export function boardOf(stops, routes = ['307']) {
  return {
    url: 'lailo://nearby',
    words: {
      ...Object.fromEntries(READING_WORDS.map((key) => [key, key])),
      updated: 'Updated %t',
      noTimes: 'No times',
      empty: 'Pin a stop',
    },
    stops: [...stops].map((id) => ({
      id,
      name: id,
      url: `lailo://stop/${id}`,
      rows: routes.map((text) => ({
        id: `${text} 0 ${id} 1`,
        badge: { text, ink: 'text' },
        headsign: 'To town',
      })),
    })),
  };
}

export function etaOf(routeId, seconds, changes = {}) {
  const updatedAt = new Date(NOW).toISOString();
  return { routeId, direction: 0, stopId: 'A', seconds, status: 'normal', updatedAt, ...changes };
}
