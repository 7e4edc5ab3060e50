import type { StationEntry } from '@lailo/transit/nearby';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { CardSlice, Inline, Tag, Touchable } from '../../kit/index.ts';
import { LineTag } from '../metro/LineTag.tsx';
import { useLastTrains } from '../metro/useLastTrains.ts';
import { MODE_GLYPHS } from '../places/mode-glyphs.ts';
import { useOpenStop } from '../places/useOpenStop.ts';
import { EntryHeading } from './EntryHeading.tsx';

interface StationRowProps {
  entry: StationEntry;
  first: boolean;
  last: boolean;
}

/** Stations that follow one another, as at an interchange, share a card. */
export const StationRow = memo(function StationRow({
  entry,
  first,
  last,
}: StationRowProps): ReactElement {
  const { t, say, sentence, distance } = useWords();
  const openStop = useOpenStop();
  const { kind } = entry.station;
  const lastTrains = useLastTrains(entry.station);
  const mode = t(`common.modes.${kind}`);
  const lineNames = entry.lines.map(({ name }) => say(name));

  return (
    <CardSlice first={first} last={last}>
      <Touchable
        aria-label={sentence(
          say(entry.name),
          mode,
          ...lineNames,
          distance(entry.metres),
          lastTrains?.label,
        )}
        onPress={() => openStop(entry.station)}
      >
        <EntryHeading entry={entry}>
          <Inline wrap space="xs" style={styles.tags}>
            <Tag tone="brand" glyph={MODE_GLYPHS[kind]} label={mode} />
            {entry.lines.map(({ id, line }) => line && <LineTag key={id} {...line} />)}
          </Inline>
          {lastTrains && <Tag {...lastTrains} />}
        </EntryHeading>
      </Touchable>
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  tags: { flexShrink: 1 },
});
