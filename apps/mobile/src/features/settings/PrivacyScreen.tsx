import Bell from 'lucide-react-native/icons/bell';
import BusFront from 'lucide-react-native/icons/bus-front';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Explainer } from './Explainer.tsx';

const TOPICS = [
  ['location', LocateFixed],
  ['arrivals', BusFront],
  ['search', Search],
  ['reminders', Bell],
  ['favourites', Star],
  ['map', MapIcon],
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useWords();
  const points = TOPICS.map(([topic, glyph]) => ({
    glyph,
    ...t(`settings.privacy.${topic}`, { returnObjects: true }),
  }));
  return (
    <Explainer
      title={t('settings.privacy.title')}
      lead={t('onboarding.welcome.note')}
      points={points}
    />
  );
}
