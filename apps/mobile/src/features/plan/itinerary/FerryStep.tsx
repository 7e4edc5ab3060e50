import type { RideLeg } from '@lailo/transit/plan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../../i18n/useWords.ts';
import { Caption, Inline, Stack, Tag, Text } from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import { RideBadge } from '../RideBadge.tsx';

/** A ferry has no route to open, so all that is known of it is here. */
export function FerryStep({ ride }: { ride: RideLeg }): ReactElement {
  const { t, say, dotted, duration } = useWords();
  const [option] = ride.options;
  return (
    <Stack accessible space="sm" style={styles.step}>
      <Inline wrap>
        <RideBadge ride={ride} option={option} />
        <Text>{say(option.name)}</Text>
      </Inline>
      <Inline wrap>
        <Caption>
          {dotted(
            duration(ride.durationMin),
            !!ride.headwayMin && t('plan.every', { minutes: ride.headwayMin }),
          )}
        </Caption>
        <Tag label={t('arrivals.estimated')} />
        {ride.last && <Tag tone="lastBus" label={t('plan.lastFerry')} />}
      </Inline>
      <Caption colour="soon">{t('plan.ferryNote')}</Caption>
    </Stack>
  );
}

const styles = StyleSheet.create({ step: { paddingVertical: gap.sm, paddingRight: gap.md } });
