import { isRide, type Leg, type RideLeg } from '@lailo/transit/plan';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../../i18n/useWords.ts';
import { Caption, Icon, Inline, RouteBadge, useLargeText } from '../../../kit/index.ts';

function Routes({ ride }: { ride: RideLeg }): ReactElement {
  const { t } = useWords();
  const [first, second, ...rest] = ride.options;
  return (
    <>
      <RouteBadge route={first} />
      {second && <Caption>{t('plan.or')}</Caption>}
      {second && <RouteBadge route={second} />}
      {rest.length > 0 && <Caption>+{rest.length}</Caption>}
    </>
  );
}

/** An itinerary at a glance: the minutes of each walk and the badges of each ride. */
export function LegStrip({ legs }: { legs: readonly Leg[] }): ReactElement {
  const largeText = useLargeText();
  return (
    <Inline wrap space="xs" style={styles.strip}>
      {legs.map((leg, index) => (
        <Inline key={index} space="xs" wrap={largeText} style={largeText && styles.leg}>
          {isRide(leg) ? (
            <Routes ride={leg} />
          ) : (
            <Inline style={styles.walk}>
              <Icon glyph={Footprints} size={16} colour="muted" />
              <Caption>{leg.durationMin}</Caption>
            </Inline>
          )}
          {index < legs.length - 1 && <Icon glyph={ChevronRight} size={14} colour="muted" />}
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: { rowGap: 6 },
  leg: { flexShrink: 1 },
  walk: { gap: 1 },
});
