import { SECOND, type Eta } from '@lailo/transit';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClock } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Icon, Inline } from '../../kit/index.ts';
import { wordAge } from './wording.ts';

/** The age of the newest ETA on screen. Without one it keeps its room. */
export function UpdatedAgo({ etas }: { etas: Eta[] | Map<string, Eta> | undefined }): ReactElement {
  const words = useWords();
  const newest = useMemo(
    () => Math.max(0, ...[...(etas?.values() ?? [])].map((eta) => Date.parse(eta.updatedAt))),
    [etas],
  );
  const seconds = useClock((now) =>
    newest ? Math.max(0, Math.floor((now - newest) / SECOND)) : null,
  );
  return (
    <Inline space="xs" style={styles.footer}>
      {seconds !== null && (
        <>
          <Icon glyph={RefreshCw} size={13} colour="muted" />
          <Caption>{wordAge(words, seconds)}</Caption>
        </>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ footer: { minHeight: 36, justifyContent: 'center' } });
