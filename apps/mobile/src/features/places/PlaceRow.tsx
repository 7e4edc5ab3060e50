import { nameOfLabel, roleOfLabel, type SavedPlace } from '@lailo/transit/places';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import type { ReactElement, ReactNode } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Icon, Row } from '../../kit/index.ts';
import type { NamedPoint } from '../nearby/useOpenNearby.ts';

const GLYPHS = { home: House, work: Briefcase, custom: Bookmark };

interface PlaceRowProps {
  place: SavedPlace;
  onPress(place: NamedPoint): void;
  action?: ReactNode;
}

export function PlaceRow({ place, onPress, action }: PlaceRowProps): ReactElement {
  const { label, address, lat, lon } = place;
  const name = useWords().say(nameOfLabel(label));
  return (
    <Row
      leading={<Icon glyph={GLYPHS[roleOfLabel(label) ?? 'custom']} colour="brand" />}
      title={name}
      strong
      caption={address}
      action={action}
      onPress={() => onPress({ name, lat, lon })}
    />
  );
}
