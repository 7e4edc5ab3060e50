import type { arrivals as zhHant } from '../zh-Hant/arrivals.ts';

export const arrivals: typeof zhHant = {
  arriving: 'Arriving',
  arriving_ferry: 'Sailing',
  departed: 'Departed',
  notDeparted: 'Not yet departed',
  skipped: 'Stop skipped',
  ended: 'Last bus gone',
  dayOff: 'Not in service',
  noService: 'Not in service',
  unknown: 'no live time',
  minuteUnit: 'min',
  inMinutes: 'in {{minutes}} min',
  scheduled: 'scheduled',
  estimated: 'estimated',
  updatedSecondsAgo: 'updated {{seconds}}s ago',
  updatedAgo: 'updated {{duration}} ago',
  then: 'then {{minutes}} min',
  lastBus: 'Last bus',
  loop: 'Loop',
  terminates: 'Ends here',
  outdated: 'Routes or stops here have changed. Update the app for live times.',
};
