import { RAIL_STATION_DATASETS } from '@lailo/tdx/static';
import { uniqueBy, type CityCode, type Station } from '@lailo/transit';
import { inserter, nameColumns, type Step } from './step.ts';

const GRADES = { interchange: 1, other: 2 };

type StationDraft = Omit<Station, 'city' | 'townId'> & { city: CityCode | null };

export const writeStations: Step = ({ snapshot, network, database }) => {
  const insert = inserter(database, 'stations');
  function add(station: StationDraft): void {
    const { kind, id, name, lat, lon, grade } = station;
    const { city, townId } = network.atlas.locate(station);
    insert({ kind, id, ...nameColumns(name), lat, lon, city, town_id: townId, grade });
  }

  for (const kind of ['tra', 'thsr'] as const) {
    const stations = snapshot.rows(RAIL_STATION_DATASETS[kind]);
    if (stations.length === 0) snapshot.notes.push(`${kind.toUpperCase()}: no stations`);
    for (const { grade, ...station } of uniqueBy(stations, ({ id }) => id)) {
      if (grade !== null) add({ ...station, kind, grade });
    }
  }
  for (const { kind, name, stops } of network.sites) {
    if (kind === 'bus') continue;
    for (const stop of stops) {
      const grade = GRADES[stop.poleIds.length > 1 ? 'interchange' : 'other'];
      add({ ...stop, kind, name, grade });
    }
  }
};
