import Bike from 'lucide-react-native/icons/bike';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Chip, ChipBar, IconButton, Inline, TravelChips } from '../../kit/index.ts';
import { setPreferences, usePreferences } from '../../storage/preferences.ts';
import { corner, gap, themed, TOUCH_SIZE } from '../../theme/index.ts';
import { DirectionsButton } from '../plan/DirectionsButton.tsx';
import { placeOfAddress } from '../plan/trip.ts';
import type { Viewpoint } from './useViewpoint.ts';

export const CHIPS_HEIGHT = TOUCH_SIZE + gap.xs;

interface MapControlsProps {
  viewpoint: Viewpoint;
  /** Points of the map that the sheet covers. */
  covered: number;
}

export function MapControls({ viewpoint, covered }: MapControlsProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const showBikes = usePreferences((preferences) => preferences.showBikes);
  const { pin } = viewpoint;
  return (
    <>
      <View style={styles.chips}>
        <ChipBar>
          <TravelChips />
          <Chip
            glyph={Bike}
            label={t('nearby.bikes.layer')}
            selected={showBikes}
            onPress={() => setPreferences({ showBikes: !showBikes })}
          />
        </ChipBar>
      </View>
      {viewpoint.centre && (
        <Inline style={[styles.corner, { bottom: covered + gap.md }]}>
          {pin?.name !== undefined && (
            <View style={styles.round}>
              <DirectionsButton to={placeOfAddress({ label: pin.name, ...pin.centre })} />
            </View>
          )}
          <View style={styles.round}>
            <IconButton
              glyph={pin ? Locate : LocateFixed}
              colour={pin ? 'text' : 'rider'}
              label={t('nearby.recentre')}
              onPress={viewpoint.followRider}
            />
          </View>
        </Inline>
      )}
    </>
  );
}

const useStyles = themed((palette) => ({
  chips: { paddingTop: gap.xs, paddingHorizontal: gap.lg },
  corner: { position: 'absolute', right: gap.lg },
  round: {
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
    boxShadow: `0 1px 4px ${palette.shadow}`,
  },
}));
