import type { TdxRequest } from '@lailo/tdx';

/** Where each thing lives in a snapshot folder. */
export const MANIFEST_FILE = 'snapshot.json';
export const BOUNDARIES_FILE = 'geo/boundaries.topo.json.gz';
export const CALENDAR_FOLDER = 'calendar';
export const METRO_MAPS_FOLDER = 'metro-maps';

export function fileOf(dataset: TdxRequest): string {
  return `tdx${dataset.path}.json.gz`;
}
