import { dateOf, formatClock } from '@lailo/transit';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { useClock } from '../../hooks/useClock.ts';
import { useDevice } from '../../hooks/useDevice.ts';
import { useWords } from '../../i18n/useWords.ts';
import { IconTile, SwitchRow, toast } from '../../kit/index.ts';
import { useSyncState } from './store.ts';

export function SyncSwitch(): ReactElement {
  const { t, day } = useWords();
  const { sync } = useDevice();
  const { enabled, syncedAt } = useSyncState();
  const today = useClock(dateOf);
  const { provider } = sync;

  function wordStatus(): string {
    if (!enabled) return t('sync.off', { provider });
    if (syncedAt === null) return t('sync.waiting', { provider });
    const date = dateOf(syncedAt) === today ? t('sync.today') : day(dateOf(syncedAt));
    return t('sync.last', { date, time: formatClock(syncedAt) });
  }

  async function turn(on: boolean): Promise<void> {
    if (on) await sync.connect();
    useSyncState.setState({ enabled: on });
  }

  return (
    <SwitchRow
      leading={<IconTile glyph={Cloud} />}
      title={t('sync.title')}
      caption={wordStatus()}
      value={enabled}
      onChange={(on) => turn(on).catch(() => toast(t('sync.notConnected', { provider })))}
    />
  );
}
