import type { sync as zhHant } from '../zh-Hant/sync.ts';

export const sync: typeof zhHant = {
  title: 'Cloud sync',
  off: 'Favourites and places, through your own {{provider}}',
  waiting: 'Syncs once you’re signed in to {{provider}}',
  last: 'Last synced {{date}} at {{time}}',
  today: 'today',
  notConnected: '{{provider}} wasn’t connected. Your data stays on this phone.',
};
