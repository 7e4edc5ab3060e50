import { displayBikes } from '@lailo/transit/bikes';
import type { BikeEntry } from '@lailo/transit/nearby';
import Bike from 'lucide-react-native/icons/bike';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClock } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Card, Icon, Inline, Stack, Tag, Text } from '../../kit/index.ts';
import { gap, type Colour } from '../../theme/index.ts';
import { EntryHeading } from '../nearby/EntryHeading.tsx';

const FIGURES = [
  { of: 'bikes', glyph: Bike },
  { of: 'electric', glyph: Zap },
  { of: 'docks', glyph: SquareParking },
] as const;

export const BikeCard = memo(function BikeCard({ entry }: { entry: BikeEntry }): ReactElement {
  const { t, say, sentence, distance, duration } = useWords();
  const { state, staleMinutes } = useClock((now) => displayBikes(entry.counts, now));
  const open = state !== 'closed';
  const warning = state !== 'ready' && state !== 'unknown' && t(`nearby.bikes.states.${state}`);
  const age =
    staleMinutes !== null && t('arrivals.updatedAgo', { duration: duration(staleMinutes) });
  const figures = (open ? FIGURES : []).map(({ of, glyph }) => {
    const count = entry.counts?.[of];
    const none: Colour = of === 'electric' ? 'muted' : 'arriving';
    const fresh = count === 0 ? none : 'text';
    const colour: Colour = age || count === undefined ? 'muted' : fresh;
    return { glyph, colour, label: t(`nearby.bikes.${of}`), value: count ?? '—' };
  });

  return (
    <Card
      accessible
      role="group"
      aria-label={sentence(
        t('nearby.bikes.title'),
        say(entry.name),
        distance(entry.metres),
        warning,
        ...figures.map(({ label, value }) => `${label} ${value}`),
        age,
      )}
    >
      <EntryHeading entry={entry}>
        {warning && (
          <Tag
            label={warning}
            tone={open && !age ? 'soon' : 'plain'}
            {...(!open && { glyph: Bike })}
          />
        )}
      </EntryHeading>
      {open && (
        <Stack style={styles.body}>
          <Inline wrap style={styles.figures}>
            {figures.map(({ glyph, colour, label, value }) => (
              <Inline key={label} space="xs">
                <Icon glyph={glyph} size={15} colour={colour === 'text' ? 'soon' : colour} />
                <Text variant="time" colour={colour}>
                  {value}
                </Text>
                <Caption>{label}</Caption>
              </Inline>
            ))}
          </Inline>
          {age && <Caption>{age}</Caption>}
        </Stack>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { padding: gap.md },
  figures: { justifyContent: 'space-between', columnGap: gap.xs },
});
