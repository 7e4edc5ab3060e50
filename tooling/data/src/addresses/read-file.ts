import type { Landmark } from '@lailo/transit/addresses';
import { readAddressRow, type AddressPoint } from './address-rows.ts';
import { layoutOf, numberIn, type Layout } from './columns.ts';
import { jsonOf, plainNameOf, rowsOf } from './files.ts';
import { landmarkFileSchema, readLandmarkRecord } from './landmark-records.ts';
import { postalListSchema, type PostalList } from './postal-list.ts';
import type { Tally } from './tally.ts';

export type Entry = { address: AddressPoint } | { landmark: Landmark } | { postal: PostalList };

async function* readCsv(file: string, encoding: string, tally: Tally): AsyncGenerator<Entry> {
  let layout: Layout | undefined;
  let number = 0;
  for await (const row of rowsOf(file, encoding)) {
    number++;
    if (!row.some((value) => value.trim())) continue;
    if (!layout) {
      layout = layoutOf(row);
      continue;
    }
    const cell = layout.cellsOf(row);
    if (layout.lists === 'addresses') {
      const address = readAddressRow(cell);
      if (tally.accepts(address, number)) yield { address };
    } else {
      const landmark = readLandmarkRecord({
        name: cell('landmark'),
        places: [cell('county') + cell('town'), cell('address')],
        x: numberIn(cell('x')),
        y: numberIn(cell('y')),
      });
      if (tally.accepts(landmark, number)) yield { landmark };
    }
  }
  if (!layout) {
    throw new Error(
      `read as ${encoding}, it has no header with columns such as 街路段, 號 and 橫座標.`,
    );
  }
}

async function* readJson(file: string, tally: Tally): AsyncGenerator<Entry> {
  const json = await jsonOf(file);
  if (Array.isArray(json)) {
    const { towns, roads } = postalListSchema.parse(json);
    const named = roads.filter((road, index) =>
      tally.accepts(road.key && road.road ? road : 'a road lacks one of its names', index + 1),
    );
    yield { postal: { towns, roads: named } };
    return;
  }
  for (const [index, record] of landmarkFileSchema.parse(json).entries()) {
    const landmark = readLandmarkRecord(record);
    if (tally.accepts(landmark, index + 1)) yield { landmark };
  }
}

export function readFile(file: string, encoding: string, tally: Tally): AsyncIterable<Entry> {
  const name = plainNameOf(file);
  if (/\.(xlsx?|ods|zip)$/i.test(name)) throw new Error('save its table as a CSV file first.');
  return /json$/i.test(name) ? readJson(file, tally) : readCsv(file, encoding, tally);
}
