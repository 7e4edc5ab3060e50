import type { Eta } from '../live.ts';
import type { Pattern } from '../network.ts';
import type { Instant } from '../time.ts';
import type { CallNews, RouteNews } from './call-news.ts';
import type { SharedCall } from './layout.ts';
import type { Outlook } from './outlook.ts';
import type { PatternDay } from './pattern-day.ts';

/** All that is known when one call's ETA is worked out. */
export interface Scene {
  shared: SharedCall;
  news: CallNews;
  routeNews: RouteNews;
  days: ReadonlyMap<Pattern, PatternDay | undefined>;
  outlook: Outlook | undefined;
  now: Instant;
}

export type Arrival = Omit<Eta, 'routeId' | 'direction' | 'stopId' | 'visit'>;
