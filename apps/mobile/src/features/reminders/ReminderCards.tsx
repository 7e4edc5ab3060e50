import { formatClock, MINUTE } from '@lailo/transit';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useClock } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import {
  Caption,
  Card,
  EtaPill,
  Icon,
  IconButton,
  Inline,
  Leader,
  Row,
  Stack,
  Tag,
} from '../../kit/index.ts';
import { gap, themed } from '../../theme/index.ts';
import { wordStaleness } from '../arrivals/wording.ts';
import { isArmed, type Reminder } from './agent/state.ts';
import { approachOfReminder, displayApproach } from './approach.ts';
import { ApproachLine } from './ApproachLine.tsx';
import { useReminders } from './store.ts';
import { useAgent } from './useAgent.ts';
import { useCancelReminder } from './useCancelReminder.ts';
import { useOpenRoute } from './useOpenRoute.ts';
import { forMode, wordApproach, wordPromise, wordSubject } from './wording.ts';

/** An ended reminder stays this long, so that the rider can see what became of it. */
const ENDED_STAYS = 10 * MINUTE;
const CROSS = { glyph: X, size: 18, colour: 'muted' } as const;

function ArmedCard({ reminder }: { reminder: Reminder }): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const [openRoute, cancel] = [useOpenRoute(), useCancelReminder()];
  const approach = approachOfReminder(reminder);
  const arrival = useClock((now) => displayApproach(approach, now));

  return (
    <Card testID="reminder" style={styles.armed}>
      <Stack>
        <Row
          strong
          leading={<Icon glyph={BellRing} colour="brand" />}
          title={wordSubject(words, reminder)}
          tags={arrival.lastBus && <Tag tone="lastBus" label={t('arrivals.lastBus')} />}
          caption={words.dotted(
            wordPromise(words, reminder),
            wordStaleness(words, arrival) ?? wordApproach(words, approach),
          )}
          onPress={() => openRoute(reminder)}
          action={
            <IconButton
              {...CROSS}
              label={t('reminders.cancel')}
              onPress={() => cancel(reminder.id)}
            />
          }
        />
        <Inline space="md" style={styles.progress}>
          {reminder.mode === 'ferry' ? (
            <>
              <Caption>{t('common.towards', { place: words.say(reminder.headsign) })}</Caption>
              <Leader />
            </>
          ) : (
            <ApproachLine stops={approach.stops} />
          )}
          <EtaPill arrival={arrival} />
        </Inline>
      </Stack>
    </Card>
  );
}

function EndedCard({ reminder }: { reminder: Reminder }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { reminders } = useAgent();
  const openRoute = useOpenRoute();
  const { id, mode, reason, endedAt = 0 } = reminder;
  return (
    <Card testID="reminder">
      <Row
        leading={<Icon glyph={reason ? BellOff : CircleCheck} colour="muted" />}
        title={wordSubject(words, reminder)}
        caption={
          reason
            ? words.dotted(t('reminders.expired'), t(`reminders.endings.${reason}`, forMode(mode)))
            : t('reminders.firedAt', { time: formatClock(endedAt) })
        }
        onPress={() => openRoute(reminder)}
        action={
          <IconButton
            {...CROSS}
            label={t('reminders.dismiss')}
            onPress={() => reminders.forget(id)}
          />
        }
      />
    </Card>
  );
}

/** A card for each armed reminder, and for each that has just fired or expired. */
export function useReminderCards(): ReactElement[] {
  const reminders = useReminders((state) => state.reminders);
  const listed = useClock((now) =>
    reminders.filter(
      ({ state, endedAt = now }) => state !== 'cancelled' && now - endedAt < ENDED_STAYS,
    ),
  );
  return listed.map((reminder) => {
    const ReminderCard = isArmed(reminder) ? ArmedCard : EndedCard;
    return <ReminderCard key={reminder.id} reminder={reminder} />;
  });
}

const useStyles = themed((palette) => ({
  armed: { borderColor: palette.brand },
  progress: { paddingLeft: gap.lg, paddingRight: gap.md, paddingBottom: gap.md },
}));
