import { nameOfLabel, type SavedPlace } from '@lailo/transit/places';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Card, IconButton, SectionTitle, Stack } from '../../kit/index.ts';
import { useOpenNearby } from '../nearby/useOpenNearby.ts';
import { DirectionsButton } from '../plan/DirectionsButton.tsx';
import { placeOfSaved } from '../plan/trip.ts';
import { PlaceRow } from './PlaceRow.tsx';
import { PlaceSheet } from './PlaceSheet.tsx';
import { useSavedPlaces } from './store.ts';

export function SavedPlacesSection(): ReactElement | null {
  const { t, say } = useWords();
  const places = useSavedPlaces();
  const openNearby = useOpenNearby();
  const [editing, setEditing] = useState<SavedPlace>();
  if (places.length === 0) return null;

  return (
    <Stack space="sm">
      <SectionTitle>{t('places.title')}</SectionTitle>
      <Card>
        {places.map((place) => (
          <PlaceRow
            key={place.id}
            place={place}
            onPress={openNearby}
            action={
              <>
                <DirectionsButton inRow to={placeOfSaved(place)} />
                <IconButton
                  glyph={Pencil}
                  size={18}
                  colour="muted"
                  label={t('places.editNamed', { name: say(nameOfLabel(place.label)) })}
                  onPress={() => setEditing(place)}
                />
              </>
            }
          />
        ))}
      </Card>
      {editing && <PlaceSheet place={editing} onClose={() => setEditing(undefined)} />}
    </Stack>
  );
}
