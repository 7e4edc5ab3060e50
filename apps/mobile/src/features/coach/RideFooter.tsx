import { formatClock } from '@lailo/transit';
import { headlineFare, quotesFor, reminderOffer, type BoardEntry } from '@lailo/transit/coach';
import Bell from 'lucide-react-native/icons/bell';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClock } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button, Caption, Inline, Text, useLargeText } from '../../kit/index.ts';
import { gap, TOUCH_SIZE } from '../../theme/index.ts';
import { remindOfRide } from '../timetable/remind.ts';
import { useFareTables } from '../timetable/useCoachData.ts';
import { wordDuration } from './ride-wording.ts';

/** The fare, what follows on the same route, and the reminder that suits the moment. */
export function RideFooter(entry: BoardEntry): ReactElement {
  const { ride, thenAt } = entry;
  const { leg } = ride;
  const words = useWords();
  const { t } = words;
  const tables = useFareTables(leg.route, leg.pattern);
  const fare = useMemo(
    () => headlineFare(quotesFor(tables, leg.pattern.calls, leg)),
    [tables, leg],
  );
  const largeText = useLargeText();
  const offer = useClock((now) => reminderOffer(entry, now));

  const note =
    (ride.band && wordDuration(words, ride)) ??
    (thenAt && t('coach.then', { time: formatClock(thenAt) })) ??
    (leg.route.road && t(`common.roads.${leg.route.road}`));
  return (
    <Inline wrap={largeText} style={styles.footer}>
      <Inline wrap style={[styles.notes, !largeText && styles.besideButton]}>
        {fare && (
          <Text variant="control">{t(`timetable.price.${fare.basis}`, { price: fare.price })}</Text>
        )}
        <Caption>{note}</Caption>
      </Inline>
      {offer && (
        <Button
          look="quiet"
          glyph={Bell}
          label={t(`timetable.remind.${offer.type}`)}
          onPress={() => remindOfRide(offer.type, leg, offer.departure)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notes: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    alignContent: 'center',
  },
  besideButton: { flexBasis: '40%' },
  footer: { paddingLeft: gap.md, paddingRight: gap.xs },
});
