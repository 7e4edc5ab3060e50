import { WIDER_METRES } from '@lailo/transit/nearby';
import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useWords, type Words } from '../../i18n/useWords.ts';
import { Button, EmptyState } from '../../kit/index.ts';

export function wordRadius({ t, distance }: Words, metres: number): string {
  return metres === WIDER_METRES ? t('nearby.kilometre') : distance(metres);
}

export function NothingNearby({
  metres,
  onWiden,
}: {
  metres: number;
  onWiden(): void;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  return (
    <EmptyState
      glyph={MapPinOff}
      message={t('nearby.nothing', { distance: wordRadius(words, metres) })}
    >
      {metres < WIDER_METRES ? (
        <Button label={t('nearby.widen')} onPress={onWiden} />
      ) : (
        <Button
          glyph={Search}
          label={t('common.tabs.Search')}
          onPress={() => navigate('Tabs', { screen: 'Search' })}
        />
      )}
    </EmptyState>
  );
}
