import { SECOND, type LatLon } from '@lailo/transit';
import { isInTaiwan } from '@lailo/transit/nearby';
import { useEffect, useState } from 'react';
import { usePosition, type Whereabouts } from '../../hooks/usePosition.ts';
import type { NamedPoint } from './useOpenNearby.ts';

/** A first fix usually comes within this, and a prompt shouldn't flash up before it. */
const FIX_PATIENCE = 3 * SECOND;

/** Why Nearby can't follow the rider. */
export type Obstacle = 'askable' | 'denied' | 'unavailable' | 'locating' | 'abroad';

/** A point that the rider chose. */
interface Pin {
  centre: LatLon;
  name?: string;
  /** A map that they moved there stays as they left it. */
  leftAt?: { centre: LatLon; zoom: number } | undefined;
}

export interface Viewpoint {
  /** The pin, or else the rider. */
  centre: LatLon | undefined;
  pin: Pin | undefined;
  rider: LatLon | undefined;
  /** Set only while there is no centre. */
  obstacle: Obstacle | undefined;
  goTo(place: NamedPoint): void;
  moveTo(centre: LatLon, zoom: number): void;
  /** Lets the map fit what it shows again. */
  reframe(): void;
  followRider(): void;
}

function useObstacle({ permission, position, unavailable }: Whereabouts): Obstacle | undefined {
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), FIX_PATIENCE);
    return () => clearTimeout(timer);
  }, []);

  if (permission !== 'granted') return permission;
  if (position) return isInTaiwan(position) ? undefined : 'abroad';
  if (unavailable) return 'unavailable';
  return waited ? 'locating' : undefined;
}

/** Where Nearby is looking. It goes to `asked` whenever that is a new object. */
export function useViewpoint(asked: NamedPoint | undefined): Viewpoint {
  const whereabouts = usePosition();
  const obstacle = useObstacle(whereabouts);
  const [pin, setPin] = useState<Pin>();
  const [answered, setAnswered] = useState<NamedPoint>();
  const goTo = ({ name, lat, lon }: NamedPoint): void => setPin({ name, centre: { lat, lon } });
  if (asked && asked !== answered) {
    setAnswered(asked);
    goTo(asked);
  }

  const rider = obstacle ? undefined : whereabouts.position;
  const centre = pin?.centre ?? rider;
  return {
    centre,
    pin,
    rider,
    obstacle: centre ? undefined : obstacle,
    goTo,
    moveTo: (moved, zoom) => setPin({ centre: moved, leftAt: { centre: moved, zoom } }),
    reframe: () => setPin((last) => last && { ...last, leftAt: undefined }),
    followRider: () => setPin(undefined),
  };
}
