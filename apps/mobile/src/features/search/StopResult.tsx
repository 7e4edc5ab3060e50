import { servicesAtStops } from '@lailo/network';
import type { Station, Stop } from '@lailo/transit';
import type { ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Row } from '../../kit/index.ts';
import { MODE_GLYPHS } from '../places/mode-glyphs.ts';
import { SavePlaceButton } from '../places/SavePlaceButton.tsx';
import { useOpenStop } from '../places/useOpenStop.ts';
import { wordRoutes } from '../places/wording.ts';
import { ResultSign } from './ResultSign.tsx';

interface StopResultProps {
  place: Stop | Station;
  /** Tells it from a namesake in the same town. */
  showsRoutes: boolean;
  onOpen(): void;
}

/** A bus stop or a station. */
export function StopResult({ place, showsRoutes, onOpen }: StopResultProps): ReactElement {
  const words = useWords();
  const { t, say, dotted, sentence } = words;
  const openStop = useOpenStop();
  const district = usePlaceNames().district(place);
  const { kind, id, lat, lon } = place;
  const name = say(place.name);
  const mode = kind !== 'bus' && t(`common.modes.${kind}`);
  const services = useBundled(servicesAtStops, showsRoutes ? [[id]] : null) ?? [];
  const routes = wordRoutes(
    words,
    services.map(({ route }) => route),
  );

  function open(): void {
    onOpen();
    openStop(place);
  }

  return (
    <Row
      leading={<ResultSign glyph={MODE_GLYPHS[kind]} />}
      title={name}
      caption={dotted(mode, district, routes)}
      aria-label={sentence(name, mode, district, routes)}
      onPress={open}
      action={<SavePlaceButton name={name} address={dotted(name, district)} lat={lat} lon={lon} />}
    />
  );
}
