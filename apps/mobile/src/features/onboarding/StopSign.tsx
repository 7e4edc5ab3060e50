import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../theme/index.ts';

interface StopSignProps {
  /** Where its pole meets the ground. */
  x: number;
  y: number;
  scale?: number;
  lit?: boolean;
}

export function StopSign({ x, y, scale = 1, lit = false }: StopSignProps): ReactElement {
  const { brand, card, sign } = usePalette();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} stroke={brand} strokeWidth={3}>
      <Path d="M0 0V-20" strokeLinecap="round" />
      <Circle cy={-30} r={11} fill={lit ? sign : card} />
    </G>
  );
}
