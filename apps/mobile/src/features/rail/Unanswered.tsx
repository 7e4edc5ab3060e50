import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import type { Live } from '../../hooks/useLive.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button, EmptyState, SkeletonRows } from '../../kit/index.ts';

interface UnansweredProps {
  live: Live<unknown>;
  /** What can be done without a connection. */
  offlineAction?: ReactNode;
}

/** Stands where trains would be until the relay has answered. */
export function Unanswered({ live, offlineAction }: UnansweredProps): ReactElement {
  const { t } = useWords();
  if (live.status === 'offline') {
    return (
      <EmptyState glyph={WifiOff} message={t('rail.offline')}>
        {offlineAction}
      </EmptyState>
    );
  }
  if (live.status !== 'failed') return <SkeletonRows count={5} />;
  return (
    <EmptyState glyph={CloudAlert} message={t('rail.failed')}>
      <Button label={t('common.retry')} onPress={() => void live.refresh()} />
    </EmptyState>
  );
}
