import { CITY_CODES, type RailKind, type Station } from '@lailo/transit';
import { areaOf, RAIL_AREAS, type RailArea } from '@lailo/transit/rail';
import { useState, type ReactNode } from 'react';
import { usePlaceNames } from '../../../hooks/usePlaceNames.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { SegmentBar } from '../../../kit/index.ts';
import { usePreferences } from '../../../storage/preferences.ts';
import { StationGroup } from './StationGroup.tsx';

interface StationsByAreaProps {
  kind: RailKind;
  stations: Station[];
  onPick(station: Station): void;
}

/** TRA's stations an area at a time, from the rider's own. THSR's all fit on one screen. */
export function StationsByArea({ kind, stations, onPick }: StationsByAreaProps): ReactNode {
  const { t } = useWords();
  const places = usePlaceNames();
  const [area, setArea] = useState(usePreferences(areaOf));
  const areas = RAIL_AREAS.map((value) => ({ value, label: t(`rail.picker.areas.${value}`) }));
  const within = (wanted: RailArea): Station[] =>
    stations.filter((each) => areaOf(each) === wanted);

  if (kind === 'thsr') {
    return areas.map(({ value, label }) => (
      <StationGroup key={value} title={label} stations={within(value)} onPick={onPick} />
    ));
  }
  return (
    <>
      <SegmentBar<RailArea> options={areas} value={area} onChange={setArea} />
      {CITY_CODES.filter((city) => areaOf({ city }) === area).map((city) => (
        <StationGroup
          key={city}
          title={places.city(city)}
          stations={stations.filter((station) => station.city === city)}
          onPick={onPick}
        />
      ))}
    </>
  );
}
