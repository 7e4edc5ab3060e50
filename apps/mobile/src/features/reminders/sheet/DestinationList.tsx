import { hasLiveFeed } from '@lailo/transit';
import type { Destination } from '@lailo/transit/reminders';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactElement } from 'react';
import { useWords, type Words } from '../../../i18n/useWords.ts';
import { Card, Icon, Row, SectionTitle, Stack } from '../../../kit/index.ts';
import type { Place } from './place.ts';

/** 6 stops · about 14 min */
export function wordRide({ t, dotted, duration }: Words, { call, boarding }: Destination): string {
  if (!boarding) return '';
  const minutes = Math.round((call.runSeconds - boarding.runSeconds) / 60);
  return dotted(
    t('reminders.stopsOn', { count: call.order - boarding.order }),
    minutes > 0 && t('reminders.about', { duration: duration(minutes) }),
  );
}

interface DestinationListProps {
  place: Place;
  onPick(destination: Destination): void;
}

export function DestinationList({ place, onPick }: DestinationListProps): ReactElement {
  const words = useWords();
  const { t, say } = words;
  // Without a boarding stop, only a plate can say when the rider gets here.
  const mayBeOnBoard =
    hasLiveFeed(place.route) && place.call.order > 1 && place.call.boarding !== 'boardOnly';
  return (
    <Stack space="sm">
      <SectionTitle>{t('reminders.destination')}</SectionTitle>
      <Card>
        {mayBeOnBoard && (
          <Row
            leading={<Icon glyph={MapPinCheck} colour="brand" />}
            title={t('reminders.thisStop')}
            onPress={() => onPick(place)}
          />
        )}
        {place.destinations.map((destination) => {
          const { call, pattern } = destination;
          const variant = pattern !== place.pattern && say(pattern.name);
          return (
            <Row
              key={`${call.stop.id} ${call.visit}`}
              title={say(call.stop.name)}
              caption={words.dotted(wordRide(words, destination), variant)}
              onPress={() => onPick(destination)}
            />
          );
        })}
      </Card>
    </Stack>
  );
}
