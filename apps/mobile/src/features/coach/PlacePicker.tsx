import { coachPlaces } from '@lailo/network/coach';
import { PLACE_KINDS, type CoachPlace } from '@lailo/transit/coach';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button, EmptyState, ScreenScroll } from '../../kit/index.ts';
import { PickerFrame } from '../pairs/index.ts';
import { PlaceBrowser } from './PlaceBrowser.tsx';
import { PlaceRows } from './PlaceRows.tsx';

interface PlacePickerProps {
  title: string;
  onPick(place: CoachPlace): void;
  onClose(): void;
}

export function PlacePicker({ title, onPick, onClose }: PlacePickerProps): ReactElement {
  const { t } = useWords();
  const places = useBundled(coachPlaces, []);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const found = useMemo(() => places?.search(query), [places, query]);

  return (
    <PickerFrame
      title={title}
      searchLabel={t('coach.searchPlaces')}
      query={typed}
      onQuery={setTyped}
      onClose={onClose}
    >
      {places && query === '' && <PlaceBrowser places={places.all} onPick={onPick} />}
      {found && query !== '' && (
        <ScreenScroll>
          {PLACE_KINDS.map((kind) => (
            <PlaceRows key={kind} kind={kind} places={found} onPick={onPick} />
          ))}
          {found.length === 0 && (
            <EmptyState glyph={SearchX} message={t('coach.noPlaces', { query })}>
              <Button look="secondary" label={t('coach.allCities')} onPress={() => setTyped('')} />
            </EmptyState>
          )}
        </ScreenScroll>
      )}
    </PickerFrame>
  );
}
