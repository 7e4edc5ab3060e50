import { pipeline } from 'node:stream/promises';
import type { CityCode } from '@lailo/transit';
import { mouthOf, withoutSection, type Landmark } from '@lailo/transit/addresses';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { AddressPoint } from './address-rows.ts';
import type { PostalList } from './postal-list.ts';
import type { Entry } from './read-file.ts';

const CHUNK_LENGTH = 64_000;

function lineOf({ town, listing, position }: AddressPoint): string {
  const { way, wayName, number, plate, village, upstairs } = listing;
  const ofWay = [way, withoutSection(way), wayName, !!mouthOf(way)];
  const values = [town.id, ...ofWay, number, plate, village, upstairs, position.lat, position.lon];
  // A listing has no tabs or line ends, which leaves the backslash for COPY to misread.
  return `${values.join('\t').replaceAll('\\', '\\\\')}\n`;
}

/** Holds what the files list until all have been read. Addresses wait in a temporary table. */
export class Staging {
  readonly rowsByCity = new Map<CityCode, number>();
  readonly landmarks: (Landmark & { source: string })[] = [];
  postal: PostalList | undefined;

  private constructor(private readonly client: pg.ClientBase) {}

  static async open(client: pg.ClientBase): Promise<Staging> {
    await client.query(`
      CREATE TEMPORARY TABLE staged (
        town int, way text COLLATE "C", road text, name text, lane boolean,
        number int, plate text COLLATE "C", village text COLLATE "C", upstairs boolean,
        lat float8, lon float8
      )`);
    return new Staging(client);
  }

  add(source: string, entries: AsyncIterable<Entry>, signal?: AbortSignal): Promise<void> {
    const table = this.client.query(copyFrom('COPY staged FROM STDIN'));
    return pipeline(this.chunksOf(source, entries), table, { signal });
  }

  private async *chunksOf(source: string, entries: AsyncIterable<Entry>): AsyncGenerator<string> {
    let chunk = '';
    for await (const entry of entries) {
      if ('postal' in entry) this.postal = entry.postal;
      else if ('landmark' in entry) this.landmarks.push({ ...entry.landmark, source });
      else {
        const { city } = entry.address.town;
        this.rowsByCity.set(city, (this.rowsByCity.get(city) ?? 0) + 1);
        chunk += lineOf(entry.address);
      }
      if (chunk.length < CHUNK_LENGTH) continue;
      yield chunk;
      chunk = '';
    }
    if (chunk) yield chunk;
  }
}
