import type { search as zhHant } from '../zh-Hant/search.ts';

export const search: typeof zhHant = {
  field: 'Route, stop or address',
  groups: { routes: 'Routes', stops: 'Stops', stations: 'Stations', places: 'Places' },
  stationsAndPiers: 'Stations and piers',
  more: {
    routes: 'More routes',
    stops: 'More stops',
    stations: 'More stations',
    places: 'More places',
  },
  nearestNumber: 'Nearest number',
  circular: '{{place}} loop',
  invitation: 'Find any route, stop or station in Taiwan, even offline.',
  nothingFound: 'No route, stop or place matches “{{text}}”. Try a shorter search.',
  nothingOffline: 'No route or stop matches. Addresses can be found only online.',
  startOver: 'Start over',
  recent: 'Recent',
  clearRecent: 'Clear history',
  recentCleared: 'Search history cleared',
  keypad: {
    name: 'Route keypad',
    keyboard: 'Text keyboard',
    more: 'More',
    digits: '123',
    backspace: 'Delete a character',
  },
};
