import { metroNetwork } from '@lailo/network/metro';
import { longerRunOf, type Platform, type Trains } from '@lailo/transit/metro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBundled } from '../../../hooks/useBundled.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Badge, Caption, Card, Row } from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import { TrainsRow } from './TrainsRow.tsx';

interface PlatformCardProps {
  platform: Platform;
  trains: Trains[];
  isToday: boolean;
}

export function PlatformCard({ platform, trains, isToday }: PlatformCardProps): ReactElement {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const { id, code, line } = platform;
  const lines = useBundled(metroNetwork, [])?.lines ?? [];
  return (
    <Card>
      <Row
        strong
        leading={<Badge label={code} fill={line.colour} />}
        title={say(line.name)}
        onPress={() => navigate('Route', { routeId: line.id, stopId: id })}
      />
      {trains.map((each, index) => (
        <TrainsRow
          key={index}
          trains={each}
          longerRun={longerRunOf(each, trains, lines)}
          isToday={isToday}
        />
      ))}
      {trains.length === 0 && <Caption style={styles.none}>{t('metro.station.noTimes')}</Caption>}
    </Card>
  );
}

const styles = StyleSheet.create({ none: { padding: gap.md } });
