import { metroNetwork, systemsWithOfficialMap } from '@lailo/network/metro';
import { METRO_SYSTEM_IDS, systemOfCity, type MetroSystemId } from '@lailo/transit/metro';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import {
  Chip,
  ChipBar,
  Header,
  PinnedHead,
  Screen,
  ScreenControls,
  SegmentBar,
  TravelChips,
  useTextScale,
} from '../../kit/index.ts';
import { usePreferences } from '../../storage/preferences.ts';
import { gap, MAX_TITLE_SCALE } from '../../theme/index.ts';
import { METRO_VIEWS, SystemView, type MetroView } from './SystemView.tsx';

const TITLE_WIDTH = 80;
const TITLE_MARGINS = 28;

export function MetroScreen(): ReactElement {
  const { t } = useWords();
  const titleWidth = TITLE_WIDTH * Math.min(useTextScale(), MAX_TITLE_SCALE);
  const chipsWidth = useWindowDimensions().width - TITLE_MARGINS - titleWidth;
  const network = useBundled(metroNetwork, []);
  const mapped = useBundled(systemsWithOfficialMap, []);
  const city = usePreferences((preferences) => preferences.city);
  const [chosenSystem, chooseSystem] = useState<MetroSystemId>();
  const [chosenView, chooseView] = useState<MetroView>('official');

  const local = systemOfCity(city);
  const systemId = chosenSystem ?? local;
  const views = METRO_VIEWS.filter((view) => view !== 'official' || mapped?.includes(systemId));
  const view = views.includes(chosenView) ? chosenView : 'diagram';
  return (
    <Screen>
      <PinnedHead>
        <Header tab title={t('common.tabs.Metro')}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={[styles.travel, { maxWidth: chipsWidth }]}
            contentContainerStyle={styles.chips}
          >
            <TravelChips />
          </ScrollView>
        </Header>
        <ScreenControls>
          <ChipBar>
            {[...new Set([local, ...METRO_SYSTEM_IDS])].map((id) => (
              <Chip
                key={id}
                role="radio"
                label={t(`metro.systems.${id}`)}
                selected={id === systemId}
                onPress={() => chooseSystem(id)}
              />
            ))}
          </ChipBar>
          {mapped && (
            <SegmentBar<MetroView>
              options={views.map((value) => ({ value, label: t(`metro.views.${value}`) }))}
              value={view}
              onChange={chooseView}
            />
          )}
        </ScreenControls>
      </PinnedHead>
      {network && mapped && (
        <SystemView key={systemId} network={network} systemId={systemId} view={view} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  travel: { flexGrow: 0, marginRight: -gap.xs },
  chips: { gap: gap.xs, paddingRight: gap.lg },
});
