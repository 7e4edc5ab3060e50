import { boundsOf, type Pattern } from '@lailo/transit';
import { useMemo, type ReactElement } from 'react';
import { useDevice } from '../../hooks/useDevice.ts';
import { useWords } from '../../i18n/useWords.ts';
import { MapFrame } from '../../kit/index.ts';
import type { MapProps } from '../../ports/map.ts';
import { usePalette } from '../../theme/index.ts';

export function CrossingMap({ pattern }: { pattern: Pattern }): ReactElement {
  const { t, say } = useWords();
  const { map } = useDevice();
  const { rail: colour } = usePalette();
  const drawing = useMemo((): Omit<MapProps, 'label'> => {
    const piers = pattern.calls.map(({ stop }) => stop);
    return {
      camera: { bounds: boundsOf(piers) },
      // Dashed, since the boat's own course isn't known.
      lines: [{ id: 'crossing', points: piers, colour, dashed: true }],
      dots: piers.map(({ id, lat, lon, name }) => ({ id, lat, lon, label: say(name), colour })),
    };
  }, [colour, pattern, say]);
  return (
    <MapFrame>
      <map.View label={t('route.map')} {...drawing} />
    </MapFrame>
  );
}
