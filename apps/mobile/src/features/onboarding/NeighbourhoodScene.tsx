import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/index.ts';
import { StopSign } from './StopSign.tsx';

/** The rider among the stops of a few streets. */
export function NeighbourhoodScene(): ReactElement {
  const { brand, brandTint, card, rider, well } = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 240">
      <Rect width={320} height={240} fill={well} />
      <Path d="M236 150L320 158V240H228Z" fill={brandTint} />
      <Path d="M0 112L320 140" stroke={card} strokeWidth={20} />
      <Path
        d="M0 44L320 58M0 196L220 204M92 0L72 240M232 0L216 240"
        stroke={card}
        strokeWidth={9}
      />
      <Circle
        cx={160}
        cy={124}
        r={100}
        fill={brand}
        fillOpacity={0.08}
        stroke={brand}
        strokeDasharray="5 5"
      />
      <StopSign x={124} y={106} scale={1.5} lit />
      <StopSign x={212} y={116} />
      <StopSign x={98} y={178} />
      <StopSign x={192} y={200} />
      <Circle cx={160} cy={126} r={20} fill={rider} fillOpacity={0.18} />
      <Circle cx={160} cy={126} r={9} fill={rider} stroke={card} strokeWidth={3} />
    </Svg>
  );
}
