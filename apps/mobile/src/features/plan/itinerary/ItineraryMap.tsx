import { pathsOfLegs } from '@lailo/network/plan';
import { boundsOf } from '@lailo/transit';
import { isRide, type Leg } from '@lailo/transit/plan';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactElement } from 'react';
import { useBundled } from '../../../hooks/useBundled.ts';
import { useDevice } from '../../../hooks/useDevice.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Icon, MapFrame } from '../../../kit/index.ts';
import type { MapProps } from '../../../ports/map.ts';
import { gap, usePalette } from '../../../theme/index.ts';
import { colourOfLeg } from './colours.ts';

const STREET_ZOOM = 13.5;
const ROOM_FOR_PIN = { top: gap.sm };

export function ItineraryMap({ legs }: { legs: Leg[] }): ReactElement {
  const { t, say } = useWords();
  const { map } = useDevice();
  const palette = usePalette();
  const paths = useBundled(pathsOfLegs, [legs]);

  const drawing = useMemo((): Omit<MapProps, 'label'> | undefined => {
    if (!paths) return undefined;
    const { lat, lon } = legs[legs.length - 1]!.to;
    const pin = <Icon glyph={MapPin} size={28} colour="arriving" fill="card" />;
    return {
      camera: { bounds: boundsOf(paths.flat()) },
      lines: legs.map((leg, index) => ({
        id: String(index),
        points: paths[index]!,
        colour: colourOfLeg(leg, palette),
        dashed: !isRide(leg),
      })),
      dots: legs.map((leg, index) => ({
        id: String(index),
        lat: leg.from.lat,
        lon: leg.from.lon,
        label: say(leg.from.name),
        colour: colourOfLeg(isRide(leg) ? leg : (legs[index - 1] ?? leg), palette),
      })),
      labelsFromZoom: STREET_ZOOM,
      markers: [{ id: 'destination', lat, lon, anchor: 'bottom', view: pin }],
    };
  }, [legs, palette, paths, say]);

  return (
    <MapFrame>
      {drawing && <map.View label={t('plan.map')} inset={ROOM_FOR_PIN} {...drawing} />}
    </MapFrame>
  );
}
