import type { Station, Stop } from '@lailo/transit';
import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { ReactElement } from 'react';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Row } from '../../kit/index.ts';
import { SavePlaceButton } from '../places/SavePlaceButton.tsx';
import { ResultSign } from './ResultSign.tsx';

const GLYPHS = { bus: BusFront, metro: TrainFrontTunnel, tra: TramFront, thsr: TrainFront };

interface StopResultProps {
  place: Stop | Station;
  onOpen(): void;
}

/** A bus stop or a station. */
export function StopResult({ place, onOpen }: StopResultProps): ReactElement {
  const { t, say, dotted, sentence } = useWords();
  const { navigate } = useNavigation();
  const district = usePlaceNames().district(place);
  const { kind, id, lat, lon } = place;
  const name = say(place.name);
  const mode = kind !== 'bus' && t(`common.modes.${kind}`);

  function open(): void {
    onOpen();
    if (kind === 'bus') navigate('Stop', { stopId: id });
    else if (kind === 'metro') navigate('MetroStation', { stationId: id });
    else navigate('RailStation', { kind, stationId: id });
  }

  return (
    <Row
      leading={<ResultSign glyph={GLYPHS[kind]} />}
      title={name}
      caption={dotted(mode, district)}
      aria-label={sentence(name, mode, district)}
      onPress={open}
      action={<SavePlaceButton name={name} address={dotted(name, district)} lat={lat} lon={lon} />}
    />
  );
}
