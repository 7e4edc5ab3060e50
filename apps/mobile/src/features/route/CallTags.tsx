import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Inline, Tag } from '../../kit/index.ts';
import type { Wish } from '../reminders/agent/state.ts';

interface CallTagsProps {
  lastBus: boolean;
  armed: Wish | undefined;
  /** The stop's name or, with large text, its ETA. */
  children: ReactNode;
}

/** Sets a stop's tags beside its name, or under it where they would squeeze it. */
export function CallTags({ lastBus, armed, children }: CallTagsProps): ReactElement {
  const { t } = useWords();
  const reminder =
    armed?.type === 'board'
      ? t('common.minutes', { minutes: armed.leadMin })
      : t('reminders.alightTag');
  return (
    <Inline wrap style={styles.spread}>
      {children}
      <Inline wrap space="xs" style={styles.tags}>
        {lastBus && <Tag tone="lastBus" label={t('arrivals.lastBus')} />}
        {armed && <Tag tone="brand" glyph={BellRing} label={reminder} />}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  tags: { flexShrink: 1 },
});
