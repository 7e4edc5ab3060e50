import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Banner } from '../../kit/index.ts';
import type { NearBikes } from './useBikesNear.ts';

/** Says why there are no bikes to show, or why their counts are ageing. */
export function BikesNotice({ bikes }: { bikes: NearBikes }): ReactElement | null {
  const { t } = useWords();
  if (!bikes.published) {
    return <Banner glyph={Bike} tone="plain" message={t('nearby.bikes.noFeed')} />;
  }
  if (bikes.status === 'failed') {
    const retry = { label: t('common.retry'), onPress: () => void bikes.refresh() };
    return <Banner glyph={Bike} message={t('nearby.bikes.failed')} action={retry} />;
  }
  if (bikes.status === 'loading' || bikes.entries.length > 0) return null;
  const message = t(bikes.status === 'offline' ? 'common.needsConnection' : 'nearby.bikes.none');
  return <Banner glyph={Bike} tone="plain" message={message} />;
}
