import type { Station, Stop } from '@lailo/transit';
import type { ReactElement } from 'react';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Row } from '../../kit/index.ts';
import { MODE_GLYPHS } from '../places/mode-glyphs.ts';
import { SavePlaceButton } from '../places/SavePlaceButton.tsx';
import { useOpenStop } from '../places/useOpenStop.ts';
import { ResultSign } from './ResultSign.tsx';

interface StopResultProps {
  place: Stop | Station;
  onOpen(): void;
}

/** A bus stop or a station. */
export function StopResult({ place, onOpen }: StopResultProps): ReactElement {
  const { t, say, dotted, sentence } = useWords();
  const openStop = useOpenStop();
  const district = usePlaceNames().district(place);
  const { kind, lat, lon } = place;
  const name = say(place.name);
  const mode = kind !== 'bus' && t(`common.modes.${kind}`);

  function open(): void {
    onOpen();
    openStop(place);
  }

  return (
    <Row
      leading={<ResultSign glyph={MODE_GLYPHS[kind]} />}
      title={name}
      caption={dotted(mode, district)}
      aria-label={sentence(name, mode, district)}
      onPress={open}
      action={<SavePlaceButton name={name} address={dotted(name, district)} lat={lat} lon={lon} />}
    />
  );
}
