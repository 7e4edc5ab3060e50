import type { Feed, FeedContext } from '../feed.ts';

export function createBikeFeed(_context: FeedContext): Feed {
  return { paths: {} };
}
