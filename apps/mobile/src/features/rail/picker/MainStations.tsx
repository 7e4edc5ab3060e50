import type { RailKind, Station } from '@lailo/transit';
import { isMainStation } from '@lailo/transit/rail';
import type { ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { useCityStations } from '../useStations.ts';
import { StationGroup } from './StationGroup.tsx';

interface MainStationsProps {
  kind: RailKind;
  /** Ids of those that are chosen or offered already. */
  except: (string | undefined)[];
  onPick(station: Station): void;
}

/** One station for each city, where most journeys start and end. */
export function MainStations({ kind, except, onPick }: MainStationsProps): ReactElement {
  const { t } = useWords();
  const stations = useCityStations()(kind).filter(
    (station) => isMainStation(station) && !except.includes(station.id),
  );
  return <StationGroup title={t('rail.picker.main')} stations={stations} onPick={onPick} />;
}
