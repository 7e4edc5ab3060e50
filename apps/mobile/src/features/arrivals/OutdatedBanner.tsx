import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Banner } from '../../kit/index.ts';

/** The relay answers for every call that it knows, so when it names none, its ids are newer. */
export function OutdatedBanner(): ReactElement {
  return <Banner glyph={Download} message={useWords().t('arrivals.outdated')} />;
}
