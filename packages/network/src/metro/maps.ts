import type { MetroSystemId, Size } from '@lailo/transit/metro';
import type { Bundle } from '../driver.ts';

export interface MapImage extends Size {
  /** A data URI. */
  uri: string;
}

export async function systemsWithOfficialMap(bundle: Bundle): Promise<MetroSystemId[]> {
  const rows = await bundle.all<{ id: MetroSystemId }>('SELECT system_id AS id FROM metro_maps');
  return rows.map(({ id }) => id);
}

export async function officialMap(bundle: Bundle, id: MetroSystemId): Promise<MapImage | null> {
  const [map] = await bundle.all<MapImage>(
    'SELECT width, height, uri FROM metro_maps WHERE system_id = ?',
    [id],
  );
  return map ?? null;
}
