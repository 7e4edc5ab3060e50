import type { Station } from '@lailo/transit';
import { isMainStation } from '@lailo/transit/rail';
import type { ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { Inline, SectionTitle, Stack, Text, Touchable } from '../../../kit/index.ts';
import { corner, gap, themed } from '../../../theme/index.ts';

interface StationGroupProps {
  title: string;
  stations: Station[];
  onPick(station: Station): void;
}

export function StationGroup({ title, stations, onPick }: StationGroupProps): ReactElement | null {
  const { say } = useWords();
  const styles = useStyles();
  if (stations.length === 0) return null;
  return (
    <Stack role="group" aria-label={title} space="sm">
      <SectionTitle>{title}</SectionTitle>
      <Inline wrap style={styles.grid}>
        {stations.map((station) => (
          <Touchable key={station.id} onPress={() => onPick(station)} style={styles.station}>
            <Text centred bold={isMainStation(station)}>
              {say(station.name)}
            </Text>
          </Touchable>
        ))}
      </Inline>
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  grid: { rowGap: gap.sm },
  station: {
    minWidth: '22.5%',
    paddingHorizontal: gap.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
}));
