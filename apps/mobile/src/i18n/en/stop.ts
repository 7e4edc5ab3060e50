import type { stop as zhHant } from '../zh-Hant/stop.ts';

export const stop: typeof zhHant = {
  title: 'Stop',
  gone: 'This stop can’t be found. It may have moved or closed.',
  routes_one: '{{count}} route',
  routes_other: '{{count}} routes',
  away: '{{distance}} away',
};
