import type { CoachPlace, ListedPlace } from '@lailo/transit/coach';
import Building from 'lucide-react-native/icons/building';
import Bus from 'lucide-react-native/icons/bus';
import MapGlyph from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Card, Icon, Row, SectionTitle, Stack } from '../../kit/index.ts';

const GLYPHS = { city: MapGlyph, town: Building, terminal: Bus, stop: MapPin };

interface PlaceRowsProps {
  kind: CoachPlace['kind'];
  /** Those of other kinds are left out. */
  places: ListedPlace[];
  limit?: number;
  onPick(place: CoachPlace): void;
}

export function PlaceRows({ kind, places, limit, onPick }: PlaceRowsProps): ReactElement | null {
  const { t, say, dotted } = useWords();
  const names = usePlaceNames();
  const own = places.filter(({ place }) => place.kind === kind).slice(0, limit);
  if (own.length === 0) return null;
  return (
    <Stack space="sm">
      <SectionTitle>{t(`coach.kinds.${kind}`)}</SectionTitle>
      <Card>
        {own.map(({ place, townId, routes }) => (
          <Row
            key={`${place.name.zh} ${place.lat} ${place.lon}`}
            leading={<Icon glyph={GLYPHS[kind]} colour="brand" />}
            title={say(place.name)}
            caption={dotted(
              kind !== 'city' && names.district({ city: place.city, townId }),
              t('coach.routes', { count: routes }),
            )}
            onPress={() => onPick(place)}
          />
        ))}
      </Card>
    </Stack>
  );
}
