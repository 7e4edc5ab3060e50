import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useClock } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import {
  Badge,
  Caption,
  EtaPill,
  Icon,
  IconButton,
  LeaderLine,
  Stack,
  Text,
  Touchable,
  useLargeText,
  useNarrowerThan,
} from '../../kit/index.ts';
import { splitRouteName } from '../../kit/route-number.ts';
import { column, gap, themed } from '../../theme/index.ts';
import { speakArrival, wordStaleness } from '../arrivals/wording.ts';
import type { Countdown } from './agent/state.ts';
import { approachOfCountdown, displayApproach } from './approach.ts';
import { useReminders } from './store.ts';
import { useAgent } from './useAgent.ts';
import { useOpenRoute } from './useOpenRoute.ts';
import { wordApproach, wordSubject } from './wording.ts';

/** The bar stays over every tab, so it keeps to few lines. */
const COMPACT = { numberOfLines: 2 };
const ROOM_FOR_GLYPH = 360;

function Bar({ countdown }: { countdown: Countdown }): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t, say } = words;
  const agent = useAgent();
  const openRoute = useOpenRoute();
  const narrow = useNarrowerThan(ROOM_FOR_GLYPH);
  const largeText = useLargeText();
  const approach = approachOfCountdown(countdown);
  const arrival = useClock((now) => displayApproach(approach, now));
  const title = wordSubject(words, countdown);
  const progress =
    wordApproach(words, approach) || t('common.towards', { place: say(countdown.headsign) });
  const caption = (
    <Caption {...COMPACT}>
      {wordStaleness(words, arrival) ??
        words.dotted(arrival.lastBus && t('arrivals.lastBus'), progress)}
    </Caption>
  );
  const pill = <EtaPill arrival={arrival} />;

  return (
    <View testID="countdown" style={styles.bar}>
      <View style={styles.content}>
        <Touchable
          aria-label={words.sentence(title, speakArrival(words, arrival), progress)}
          onPress={() => openRoute(countdown)}
          style={styles.summary}
        >
          {!narrow && <Icon glyph={Timer} colour="brand" />}
          {largeText ? (
            <Stack grow>
              <LeaderLine value={pill}>
                <Badge label={splitRouteName(say(countdown.route)).label} />
              </LeaderLine>
              {caption}
            </Stack>
          ) : (
            <>
              <Stack grow>
                <Text variant="control" {...COMPACT}>
                  {title}
                </Text>
                {caption}
              </Stack>
              {pill}
            </>
          )}
        </Touchable>
        <IconButton
          glyph={X}
          size={18}
          colour="muted"
          label={t('reminders.countdown.stop')}
          onPress={() => agent.countdown.stop()}
        />
      </View>
    </View>
  );
}

/** The running countdown, above the tabs. */
export function CountdownBar(): ReactElement | null {
  const countdown = useReminders((state) => state.countdown);
  return countdown && <Bar countdown={countdown} />;
}

const useStyles = themed((palette) => ({
  bar: { borderTopWidth: 2, borderColor: palette.brand, backgroundColor: palette.card },
  content: { ...column, flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    paddingLeft: gap.lg,
    paddingVertical: gap.sm,
  },
}));
