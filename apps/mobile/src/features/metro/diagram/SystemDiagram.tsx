import {
  centreOf,
  grow,
  layOutDiagram,
  touchedOn,
  type MetroNetwork,
  type MetroSystemId,
  type Point,
} from '@lailo/transit/metro';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { TOUCH_SIZE } from '../../../theme/index.ts';
import { Zoomable, type Layer } from '../zoom/Zoomable.tsx';
import { Drawing } from './Drawing.tsx';

const READING_ZOOM = 0.85;
const MAX_ZOOM = 2.5;
/** In points. The whole diagram at full zoom would be a bitmap too large for a phone. */
const OVERVIEW_SIDE = 800;
const DETAIL_MARGIN = 120;

interface SystemDiagramProps {
  network: MetroNetwork;
  systemId: MetroSystemId;
  nearestId: string | undefined;
}

export function SystemDiagram({ network, systemId, nearestId }: SystemDiagramProps): ReactElement {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const diagram = useMemo(() => layOutDiagram(network, systemId), [network, systemId]);
  const { bounds, hub, stations } = diagram;
  const nearest = stations.find(({ stop }) => stop.id === nearestId);
  const home = nearest && { ...centreOf(nearest.box), zoom: READING_ZOOM };

  /** A coarse whole to move over, and a sharp copy of the part where the view came to rest. */
  function layers({ box, zoom }: Layer): Layer[] {
    const overview = { box: bounds, zoom: OVERVIEW_SIDE / Math.sqrt(bounds.width * bounds.height) };
    const detail = { box: grow(box, DETAIL_MARGIN / zoom), zoom };
    return zoom > overview.zoom ? [overview, detail] : [overview];
  }

  function open(touch: Point, zoom: number): void {
    const touched = touchedOn(diagram, touch, TOUCH_SIZE / 2 / zoom);
    if (!touched) return;
    if ('stop' in touched) navigate('MetroStation', { stationId: touched.stop.id });
    else navigate('Route', { routeId: touched.line.id });
  }

  return (
    <Zoomable
      // It opens again on the rider's station when the first fix comes late.
      key={Number(!home)}
      label={t('metro.diagram', { system: t(`metro.systems.${systemId}`) })}
      bounds={bounds}
      opening={home ?? hub}
      home={home}
      maxZoom={MAX_ZOOM}
      layers={layers}
      draw={(box) => <Drawing diagram={diagram} box={box} nearest={nearest} />}
      onTap={open}
    />
  );
}
