import type { surfaces as zhHant } from '../zh-Hant/surfaces.ts';

export const surfaces: typeof zhHant = {
  updated: 'Updated {{time}}',
  noTimes: 'No live times yet',
  stopGone: 'Stop has changed',
  readings: {
    departed: 'Departed',
    notDeparted: 'Not started',
    skipped: 'Skipped',
    ended: 'Ended',
    dayOff: 'No service',
    noService: 'No service',
    scheduled: 'sched.',
    estimated: 'est.',
    lastBus: 'Last',
  },
  countdown: {
    getOff: 'Get off here',
    arrived: 'Arrived',
    arrived_ferry: 'Due to sail',
    stopped: 'Ended',
    stale: 'no recent update',
  },
  system: {
    widgetName: 'Pinned stops',
    widgetSummary: 'See when the next bus is due without opening the app.',
    noPins: 'Tap the pin on any stop to see its arrivals here.',
    favourites: 'Favourites',
    noFavourites: 'Star a stop or route on your iPhone to see it here.',
    refresh: 'Refresh',
    outOfReach: 'Can’t reach your iPhone. Keep it nearby.',
  },
};
