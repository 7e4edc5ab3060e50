import History from 'lucide-react-native/icons/history';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import {
  Button,
  Card,
  EmptyState,
  Icon,
  Inline,
  Row,
  ScreenScroll,
  SectionTitle,
  Stack,
  toast,
} from '../../../kit/index.ts';
import { useSavedPlaces } from '../../places/store.ts';
import { setRecentTrips, useRecentTrips } from '../store.ts';
import { tripKey, type Trip } from '../trip.ts';
import { wordEnd } from '../wording.ts';
import { SavedEnds } from './EndList.tsx';

interface ShortcutsProps {
  missing: keyof Trip;
  onChange(changes: Partial<Trip>): void;
  onPick(end: keyof Trip): void;
}

function RecentTrips({ onChange }: Pick<ShortcutsProps, 'onChange'>): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const { trips } = useRecentTrips();
  if (trips.length === 0) return null;

  function clear(): void {
    setRecentTrips([]);
    toast(t('plan.recentCleared'), {
      label: t('common.undo'),
      onPress: () => setRecentTrips(trips),
    });
  }

  return (
    <Stack>
      <Inline>
        <Stack grow>
          <SectionTitle>{t('plan.recentTrips')}</SectionTitle>
        </Stack>
        <Button look="quiet" label={t('common.clear')} onPress={clear} />
      </Inline>
      <Card>
        {trips.map((trip) => {
          const [from, to] = [wordEnd(words, trip.from), wordEnd(words, trip.to)];
          return (
            <Row
              key={tripKey(trip)}
              leading={<Icon glyph={History} colour="muted" />}
              title={to}
              caption={
                trip.from === 'here' ? t('plan.fromHere') : t('plan.fromPlace', { place: from })
              }
              aria-label={t('pairs.between', { from, to })}
              onPress={() => onChange(trip)}
            />
          );
        })}
      </Card>
    </Stack>
  );
}

/** Ways to fill in the trip with one tap. */
export function Shortcuts({ missing, onChange, onPick }: ShortcutsProps): ReactElement {
  const { t } = useWords();
  const count = useSavedPlaces().length + useRecentTrips().trips.length;
  return (
    <ScreenScroll>
      <SavedEnds onChoose={(end) => onChange({ [missing]: end })} />
      <RecentTrips onChange={onChange} />
      {count === 0 && (
        <EmptyState glyph={Route} message={t('plan.welcome')}>
          <Button label={t(`plan.choose.${missing}`)} onPress={() => onPick(missing)} />
        </EmptyState>
      )}
    </ScreenScroll>
  );
}
