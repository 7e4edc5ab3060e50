import type { StationEntry } from '@lailo/transit/nearby';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { CardSlice, Inline, Tag, Text, Touchable } from '../../kit/index.ts';
import { corner, inkOn } from '../../theme/index.ts';
import { EntryHeading } from './EntryHeading.tsx';
import { STATION_GLYPHS } from './markers.tsx';

function LineTag({ code, colour }: { code: string; colour: string }): ReactElement {
  return (
    <View style={[styles.line, { backgroundColor: colour }]}>
      <Text variant="tag" centred style={{ color: inkOn(colour) }}>
        {code}
      </Text>
    </View>
  );
}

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
  const { navigate } = useNavigation();
  const { kind, id: stationId } = entry.station;
  const mode = t(`common.modes.${kind}`);
  const lineNames = entry.lines.map(({ name }) => say(name));

  return (
    <CardSlice first={first} last={last}>
      <Touchable
        aria-label={sentence(say(entry.name), mode, ...lineNames, distance(entry.metres))}
        onPress={() =>
          kind === 'metro'
            ? navigate('MetroStation', { stationId })
            : navigate('RailStation', { kind, stationId })
        }
      >
        <EntryHeading entry={entry}>
          <Inline wrap space="xs" style={styles.tags}>
            <Tag tone="brand" glyph={STATION_GLYPHS[kind]} label={mode} />
            {entry.lines.map(({ id, line }) => line && <LineTag key={id} {...line} />)}
          </Inline>
        </EntryHeading>
      </Touchable>
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  tags: { flexShrink: 1 },
  line: { minWidth: 24, paddingHorizontal: 5, paddingVertical: 2, borderRadius: corner.badge },
});
