import type { ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { Card, Icon, Row, SectionTitle, Stack } from '../../../kit/index.ts';
import { useSavedPlaces } from '../../places/store.ts';
import { placeOfSaved, type TripEnd } from '../trip.ts';
import { wordEnd } from '../wording.ts';
import { glyphOfEnd } from './glyphs.ts';

export interface Choosing {
  onChoose(end: TripEnd): void;
}

interface EndListProps extends Choosing {
  title?: string;
  choices: { end: TripEnd; caption?: string | undefined }[];
}

export function EndList({ title, choices, onChoose }: EndListProps): ReactElement | null {
  const words = useWords();
  if (choices.length === 0) return null;
  return (
    <Stack space="sm">
      {!!title && <SectionTitle>{title}</SectionTitle>}
      <Card>
        {choices.map(({ end, caption }, index) => (
          <Row
            key={index}
            leading={<Icon glyph={glyphOfEnd(end)} colour="brand" />}
            title={wordEnd(words, end)}
            caption={caption}
            aria-label={words.sentence(wordEnd(words, end), caption)}
            trailing={null}
            onPress={() => onChoose(end)}
          />
        ))}
      </Card>
    </Stack>
  );
}

export function SavedEnds({ onChoose }: Choosing): ReactElement {
  const choices = useSavedPlaces().map((place) => ({
    end: placeOfSaved(place),
    caption: place.address,
  }));
  return <EndList title={useWords().t('places.title')} choices={choices} onChoose={onChoose} />;
}
