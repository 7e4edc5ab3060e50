import type { LatLon } from '@lailo/transit';
import { faultOfLabel, type PlaceDraft } from '@lailo/transit/places';
import { randomUUID } from 'expo-crypto';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { IconButton } from '../../kit/index.ts';
import { PlaceSheet } from './PlaceSheet.tsx';
import { usePlaceLedger } from './store.ts';

interface SavePlaceButtonProps extends LatLon {
  name: string;
  /** Kept with the place, and shown under its label. */
  address: string;
}

export function SavePlaceButton({ name, address, lat, lon }: SavePlaceButtonProps): ReactElement {
  const { t } = useWords();
  const saved = usePlaceLedger(({ items }) =>
    items.find((place) => place.lat === lat && place.lon === lon),
  );
  const [editing, setEditing] = useState<PlaceDraft>();

  function open(): void {
    Keyboard.dismiss();
    const label = faultOfLabel(name) ? '' : name;
    setEditing(saved ?? { id: randomUUID(), label, address, lat, lon });
  }

  return (
    <>
      <IconButton
        glyph={Bookmark}
        size={20}
        colour={saved ? 'brand' : 'muted'}
        fill={saved && 'brand'}
        label={t(saved ? 'places.editNamed' : 'places.saveNamed', { name })}
        onPress={open}
      />
      {editing && <PlaceSheet place={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
