import { distanceMetres, type LatLon, type Stop } from '@lailo/transit';
import type { Platform } from '@lailo/transit/metro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Row, useLargeText } from '../../kit/index.ts';
import { corner, gap, themed } from '../../theme/index.ts';
import { PlatformCodes } from './PlatformCodes.tsx';

interface NearestStationProps {
  stop: Stop;
  platforms: Platform[];
  position: LatLon;
}

/** A strip under a map. Its ring is the key to the one on the diagram. */
export function NearestStation({ stop, platforms, position }: NearestStationProps): ReactElement {
  const { t, say, dotted, distance } = useWords();
  const { navigate } = useNavigation();
  const styles = useStyles();
  // The map needs the room more than the codes do.
  const largeText = useLargeText();
  return (
    <View style={styles.strip}>
      <Row
        strong
        leading={<View style={styles.ring} />}
        title={say(stop.name)}
        caption={dotted(t('metro.nearest'), distance(distanceMetres(position, stop)))}
        tags={!largeText && <PlatformCodes platforms={platforms} />}
        onPress={() => navigate('MetroStation', { stationId: stop.id })}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  strip: { paddingHorizontal: gap.xs, borderTopWidth: 1, borderColor: palette.rule },
  ring: {
    width: 24,
    height: 24,
    borderRadius: corner.round,
    borderWidth: 5,
    borderColor: palette.sign,
  },
}));
