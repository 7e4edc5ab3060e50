import { stopsPassed } from '@lailo/network/plan';
import type { RideLeg } from '@lailo/transit/plan';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBundled } from '../../../hooks/useBundled.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Caption, Icon, Inline, Stack, Tag, Touchable } from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import type { RideEtas } from '../useRideEtas.ts';
import { OptionRow } from './OptionRow.tsx';

/** The routes that make a ride, how long it takes, and on request the stops that it passes. */
export function RideStep({
  ride,
  live,
}: {
  ride: RideLeg;
  live: RideEtas | undefined;
}): ReactElement {
  const { t, say, dotted, duration } = useWords();
  const [open, setOpen] = useState(false);
  const passed = useBundled(stopsPassed, [ride]) ?? [];
  const [{ mode, fromOrder, toOrder }] = ride.options;
  const isFerry = mode === 'ferry';
  const caveat = isFerry ? t('ferry.weather') : ride.basis === 'assumed' && t('plan.noSchedule');

  const summary = (
    <Inline wrap style={styles.note}>
      <Caption>
        {dotted(
          !isFerry && t('plan.stopCount', { count: toOrder - fromOrder }),
          duration(ride.durationMin),
          !!ride.headwayMin && t('plan.every', { minutes: ride.headwayMin }),
        )}
      </Caption>
      <Tag label={t(ride.estimated ? 'arrivals.estimated' : 'arrivals.scheduled')} />
      {ride.last && <Tag tone="lastBus" label={t('plan.lastService', { context: mode })} />}
      {passed.length > 0 && (
        <Icon glyph={open ? ChevronUp : ChevronDown} size={16} colour="muted" />
      )}
    </Inline>
  );

  return (
    <>
      {ride.options.map((option) => (
        <OptionRow key={option.patternId} ride={ride} option={option} live={live} />
      ))}
      {!!caveat && (
        <Caption colour="soon" style={styles.note}>
          {caveat}
        </Caption>
      )}
      {passed.length > 0 ? (
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {open && (
        <Stack space="sm" style={styles.stops}>
          {passed.map((stop, index) => (
            <Caption key={index} colour="text">
              {say(stop.name)}
            </Caption>
          ))}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: gap.xs, paddingRight: gap.md },
  stops: { paddingBottom: gap.md, paddingRight: gap.md },
});
