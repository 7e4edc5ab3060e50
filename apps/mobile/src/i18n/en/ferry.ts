import type { ferry as zhHant } from '../zh-Hant/ferry.ts';

export const ferry: typeof zhHant = {
  board: 'Board here',
  crossing: 'About {{duration}} across',
  every: 'About every {{minutes}} min',
  notStarted: 'Not sailing yet',
  ended: 'Last boat has left',
  weather: 'Sailings change with the season and the weather.',
  note: 'These are the usual times, not live ones. They change with the season and the weather, so check at the pier.',
};
