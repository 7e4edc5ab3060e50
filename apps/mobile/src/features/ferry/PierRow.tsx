import { MINUTE, timeFromFirstStop, type PatternCall } from '@lailo/transit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Icon, RouteLine, Stack, Text, Touchable } from '../../kit/index.ts';
import { gap, usePalette } from '../../theme/index.ts';
import { useOpenStop } from '../places/useOpenStop.ts';
import { callIdOf } from '../reminders/sheet/place.ts';
import { useArmedAt } from '../reminders/store.ts';
import { wordPromise } from '../reminders/wording.ts';
import { CallTags } from '../route/CallTags.tsx';

/** One end of a crossing, on the route line. It opens the pier. */
export function PierRow({ pattern, call }: PatternCall): ReactElement {
  const words = useWords();
  const { t, say, duration } = words;
  const { rail } = usePalette();
  const openStop = useOpenStop();
  const armed = useArmedAt(callIdOf({ pattern, call }));
  const isFirst = call.order === 1;
  const name = say(call.stop.name);
  const caption = isFirst
    ? t('ferry.board')
    : t('ferry.crossing', { duration: duration(timeFromFirstStop(call) / MINUTE) });
  return (
    <Touchable
      aria-label={words.sentence(name, caption, armed && wordPromise(words, armed))}
      onPress={() => openStop(call.stop)}
      style={styles.row}
    >
      <RouteLine
        above={isFirst ? undefined : rail}
        below={isFirst ? rail : undefined}
        selected={isFirst}
      />
      <Stack grow style={styles.words}>
        <CallTags lastBus={false} armed={armed}>
          <Text bold={isFirst}>{name}</Text>
        </CallTags>
        <Caption>{caption}</Caption>
      </Stack>
      <Icon glyph={ChevronRight} size={18} colour="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.sm, paddingHorizontal: gap.md },
  words: { paddingVertical: gap.md },
});
