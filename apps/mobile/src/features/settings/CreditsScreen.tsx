import BusFront from 'lucide-react-native/icons/bus-front';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Button, openOutside } from '../../kit/index.ts';
import { Explainer } from './Explainer.tsx';

const LICENCE_URL = 'https://data.gov.tw/license';

const SOURCES = [
  ['transit', BusFront],
  ['places', Landmark],
  ['maps', MapIcon],
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useWords();
  const points = SOURCES.map(([source, glyph]) => ({
    glyph,
    ...t(`settings.credits.${source}`, { returnObjects: true }),
  }));
  return (
    <Explainer
      title={t('settings.credits.title')}
      lead={t('settings.credits.required')}
      points={points}
    >
      <Button
        look="quiet"
        glyph={ExternalLink}
        label={t('settings.credits.licence')}
        onPress={() => openOutside(LICENCE_URL)}
      />
    </Explainer>
  );
}
