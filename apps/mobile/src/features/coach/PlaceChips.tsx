import { placeKey, type CoachPlace } from '@lailo/transit/coach';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Chip, Inline, SectionTitle, Stack } from '../../kit/index.ts';

interface PlaceChipsProps {
  title: string;
  places: CoachPlace[];
  onPick(place: CoachPlace): void;
}

export function PlaceChips({ title, places, onPick }: PlaceChipsProps): ReactElement | null {
  const { say } = useWords();
  if (places.length === 0) return null;
  return (
    <Stack space="xs">
      <SectionTitle>{title}</SectionTitle>
      <Inline wrap>
        {places.map((place) => (
          <Chip
            key={placeKey(place)}
            label={say(place.name).replace(/ (Township|District)$/, '')}
            onPress={() => onPick(place)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
