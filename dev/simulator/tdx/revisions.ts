import { crc32 } from 'node:zlib';
import { SECOND, type Clock, type Instant } from '@lailo/transit';
import { LRUCache } from 'lru-cache';

/** Remembers when the answer to each URL last changed. */
export class Revisions {
  private readonly byUrl = new LRUCache<string, { checksum: number; at: Instant }>({ max: 5000 });

  constructor(private readonly clock: Clock) {}

  lastModified(url: string, body: string): string {
    const checksum = crc32(body);
    let revision = this.byUrl.get(url);
    if (revision?.checksum !== checksum) {
      // HTTP dates have whole seconds, and two changes within one must still differ.
      revision = { checksum, at: Math.max(this.clock.now(), (revision?.at ?? 0) + SECOND) };
      this.byUrl.set(url, revision);
    }
    return new Date(revision.at).toUTCString();
  }
}
