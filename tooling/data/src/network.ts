import { METRO_FEEDS } from '@lailo/tdx/static';
import { REGIONS, type LocalDate } from '@lailo/transit';
import { readBusFeed } from './bus/feed.ts';
import { draftBusRoutes } from './bus/routes.ts';
import type { RouteWithPatterns, SiteDraft } from './drafts.ts';
import { draftFerries } from './ferries/ferries.ts';
import { draftMetroLines } from './metro/lines.ts';
import { readAtlas, type Atlas } from './places/atlas.ts';
import type { Snapshot } from './snapshot/snapshot.ts';
import { groupBusSites } from './stops/bus-sites.ts';
import { groupMetroSites } from './stops/metro-sites.ts';

export interface NetworkDraft {
  routes: RouteWithPatterns[];
  sites: SiteDraft[];
  atlas: Atlas;
  /** The newest date that the data carries. */
  updatedOn: LocalDate | undefined;
}

export function draftNetwork(snapshot: Snapshot): NetworkDraft {
  const dates: LocalDate[] = [];
  const buses = REGIONS.flatMap((region) => {
    const feed = readBusFeed(snapshot, region);
    dates.push(...feed.updatedOn);
    return draftBusRoutes(feed, snapshot.notes);
  });
  const lines = METRO_FEEDS.flatMap((feed) => draftMetroLines(snapshot, feed));
  const sites = [...groupBusSites(buses), ...groupMetroSites(lines)];
  const { ferries, piers } = draftFerries(sites);
  return {
    routes: [...buses, ...lines, ...ferries],
    sites: [...sites, ...piers],
    atlas: readAtlas(snapshot),
    updatedOn: dates.sort().at(-1),
  };
}
