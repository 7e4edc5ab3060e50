import {
  linesOfSystem,
  nearestPlatform,
  type MetroNetwork,
  type MetroSystemId,
} from '@lailo/transit/metro';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import type { ReactElement } from 'react';
import { usePosition } from '../../hooks/usePosition.ts';
import { useWords } from '../../i18n/useWords.ts';
import { EmptyState, ScreenScroll } from '../../kit/index.ts';
import { SystemDiagram } from './diagram/SystemDiagram.tsx';
import { LineCard } from './list/LineCard.tsx';
import { NearestStation } from './NearestStation.tsx';
import { OperatorMap } from './OperatorMap.tsx';

export const METRO_VIEWS = ['official', 'diagram', 'list'] as const;
export type MetroView = (typeof METRO_VIEWS)[number];

interface SystemViewProps {
  network: MetroNetwork;
  systemId: MetroSystemId;
  view: MetroView;
}

export function SystemView({ network, systemId, view }: SystemViewProps): ReactElement {
  const { t } = useWords();
  const { position } = usePosition();
  const lines = linesOfSystem(network, systemId);
  const nearest = position && nearestPlatform(network, position)?.stop;
  const platforms = (nearest && network.platformsAt.get(nearest.id)) ?? [];

  if (lines.length === 0)
    return <EmptyState glyph={TrainFrontTunnel} message={t('metro.noLines')} />;
  if (view === 'list') {
    return (
      <ScreenScroll>
        {lines.map((entry) => (
          <LineCard
            key={entry.line.id}
            network={network}
            entry={entry}
            nearestId={nearest?.id}
            startsOpen={lines.length === 1}
          />
        ))}
      </ScreenScroll>
    );
  }
  return (
    <>
      {view === 'official' ? (
        <OperatorMap systemId={systemId} />
      ) : (
        <SystemDiagram network={network} systemId={systemId} nearestId={nearest?.id} />
      )}
      {nearest && platforms.some(({ line }) => line.systemId === systemId) && (
        <NearestStation stop={nearest} platforms={platforms} position={position} />
      )}
    </>
  );
}
