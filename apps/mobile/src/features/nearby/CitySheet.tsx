import { allCities } from '@lailo/network';
import type { City } from '@lailo/transit';
import type { ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Chip, Inline, Sheet } from '../../kit/index.ts';

interface CitySheetProps {
  onPick(city: City): void;
  onClose(): void;
}

export function CitySheet({ onPick, onClose }: CitySheetProps): ReactElement {
  const { t, say } = useWords();
  const cities = useBundled(allCities, []);
  return (
    <Sheet title={t('nearby.pickCity')} onClose={onClose}>
      <Inline wrap>
        {cities?.map((city) => (
          <Chip key={city.code} label={say(city.name)} onPress={() => onPick(city)} />
        ))}
      </Inline>
    </Sheet>
  );
}
