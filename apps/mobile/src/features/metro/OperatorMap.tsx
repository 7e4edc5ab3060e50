import { officialMap } from '@lailo/network/metro';
import { centreOf, type MetroSystemId } from '@lailo/transit/metro';
import type { ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Stack, toast } from '../../kit/index.ts';
import { Zoomable } from './zoom/Zoomable.tsx';

/** In points: wide enough to read the smallest print of any of the maps. */
const LARGEST_WIDTH = 2400;

export function OperatorMap({ systemId }: { systemId: MetroSystemId }): ReactElement {
  const { t } = useWords();
  const map = useBundled(officialMap, [systemId]);
  if (!map) return <Stack grow />;
  const bounds = { x: 0, y: 0, width: map.width, height: map.height };
  return (
    <Zoomable
      label={t('metro.officialMap', { system: t(`metro.systems.${systemId}`) })}
      bounds={bounds}
      opening={{ ...centreOf(bounds), zoom: 0 }}
      maxZoom={LARGEST_WIDTH / map.width}
      layers={() => [{ box: bounds, zoom: 1 / PixelRatio.get() }]}
      draw={() => (
        <Image source={{ uri: map.uri }} resizeMethod="none" style={StyleSheet.absoluteFill} />
      )}
      onTap={() => toast(t('metro.tapElsewhere'))}
    />
  );
}
