import type { AddressMatch } from '@lailo/contract/geocode';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Row } from '../../kit/index.ts';
import { useOpenNearby } from '../nearby/useOpenNearby.ts';
import { SavePlaceButton } from '../places/SavePlaceButton.tsx';
import { ResultSign } from './ResultSign.tsx';

const GLYPHS = { address: MapPin, nearest: MapPin, road: Signpost, landmark: Landmark };

interface PlaceResultProps {
  match: AddressMatch;
  onOpen(): void;
}

export function PlaceResult({ match, onOpen }: PlaceResultProps): ReactElement {
  const { t, dotted, sentence } = useWords();
  const openNearby = useOpenNearby();
  const { label, name = label, area, kind = 'address', lat, lon } = match;
  const note = kind === 'nearest' && t('search.nearestNumber');

  function open(): void {
    onOpen();
    openNearby({ name, lat, lon });
  }

  return (
    <Row
      leading={<ResultSign glyph={GLYPHS[kind]} />}
      title={name}
      caption={dotted(area, note)}
      aria-label={sentence(name, area, note)}
      onPress={open}
      action={<SavePlaceButton name={name} address={label} lat={lat} lon={lon} />}
    />
  );
}
