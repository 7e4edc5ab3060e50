import { formatClock, type RailKind } from '@lailo/transit';
import { isStale, lastHeard, type RailAnswer } from '@lailo/transit/rail';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useClock } from '../../hooks/useClock.ts';
import type { Live } from '../../hooks/useLive.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Banner } from '../../kit/index.ts';
import { AlertsBanner } from '../alerts/AlertsBanner.tsx';

interface RailBannersProps {
  kind: RailKind;
  live: Live<RailAnswer>;
}

function Freshness({
  kind,
  live: { data, status, refresh },
}: RailBannersProps): ReactElement | null {
  const { t } = useWords();
  const stale = useClock((now) => !!data && isStale(data, now));
  if (!data) return null;

  const time = formatClock(lastHeard(data));
  if (status === 'offline') {
    return <Banner glyph={WifiOff} message={t('rail.staleOffline', { time })} />;
  }
  if (status === 'failed' || stale) {
    const retry = { label: t('common.retry'), onPress: () => void refresh() };
    return <Banner glyph={CloudAlert} message={t('rail.stale', { time })} action={retry} />;
  }
  return data.liveAt ? null : <Banner glyph={CloudAlert} message={t(`rail.noLive.${kind}`)} />;
}

/** Says how old the times on screen are, and what is disrupted. Nothing when all is well. */
export function RailBanners(props: RailBannersProps): ReactElement {
  return (
    <>
      <Freshness {...props} />
      <AlertsBanner alerts={props.live.data?.alerts} />
    </>
  );
}
