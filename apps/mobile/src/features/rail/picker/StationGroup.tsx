import type { Station } from '@lailo/transit';
import { isMainStation } from '@lailo/transit/rail';
import type { ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { Inline, SectionTitle, Stack, Text, Touchable, useLargeText } from '../../../kit/index.ts';
import { corner, gap, themed } from '../../../theme/index.ts';

const CELL_WIDTHS = { 'zh-Hant': '25%', en: '33.3%' } as const;

interface StationGroupProps {
  title: string;
  stations: Station[];
  onPick(station: Station): void;
}

export function StationGroup({ title, stations, onPick }: StationGroupProps): ReactElement | null {
  const { say, language } = useWords();
  const styles = useStyles();
  const size = useLargeText() ? styles.wideCell : { minWidth: CELL_WIDTHS[language] };
  if (stations.length === 0) return null;
  return (
    <Stack role="group" aria-label={title} space="sm">
      <SectionTitle>{title}</SectionTitle>
      <Inline wrap style={styles.grid}>
        {stations.map((station) => (
          <Stack key={station.id} style={[styles.cell, size]}>
            <Touchable onPress={() => onPick(station)} style={styles.station}>
              <Text centred bold={isMainStation(station)}>
                {say(station.name)}
              </Text>
            </Touchable>
          </Stack>
        ))}
      </Inline>
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  grid: { gap: 0, rowGap: 0, margin: -gap.xs },
  cell: { maxWidth: '100%', padding: gap.xs },
  wideCell: { minWidth: '50%', flexGrow: 1 },
  station: {
    paddingHorizontal: 2,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
}));
