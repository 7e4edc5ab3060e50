import type { pairs as zhHant } from '../zh-Hant/pairs.ts';

export const pairs: typeof zhHant = {
  today: 'Today',
  from: 'From',
  to: 'To',
  choose: 'Choose',
  swap: 'Swap origin and destination',
  star: 'Add to favourites',
  unstar: 'Remove from favourites',
  starred: 'Added to favourites',
  unstarred: 'Removed from favourites',
  between: '{{from}} to {{to}}',
  departed_one: '{{count}} earlier departure',
  departed_other: '{{count}} earlier departures',
  hideDeparted: 'Hide earlier departures',
  nextDay: 'next day',
};
