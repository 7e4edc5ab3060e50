import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { Live } from '../hooks/useLive.ts';
import { useWords } from '../i18n/useWords.ts';
import { Banner } from './Banner.tsx';

/** Says why live times are missing or ageing, and nothing when all is well. */
export function LiveBanner({ live }: { live: Omit<Live<unknown>, 'data'> }): ReactElement | null {
  const { t } = useWords();
  if (live.status === 'offline') return <Banner glyph={WifiOff} message={t('common.offline')} />;
  if (live.status !== 'failed') return null;
  const retry = { label: t('common.retry'), onPress: () => void live.refresh() };
  return <Banner glyph={CloudAlert} message={t('common.liveFailed')} action={retry} />;
}
