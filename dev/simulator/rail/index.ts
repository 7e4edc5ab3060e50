import type { Feed, FeedContext } from '../feed.ts';

export function createRailFeed(_context: FeedContext): Feed {
  return { paths: {} };
}
