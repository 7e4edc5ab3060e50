import { isRide, type Leg } from '@lailo/transit/plan';
import type { Palette } from '../../../theme/index.ts';

export function colourOfLeg(leg: Leg, { brand, muted, rail }: Palette): string {
  if (!isRide(leg)) return muted;
  const [{ mode, line }] = leg.options;
  return mode === 'ferry' ? rail : (line?.colour ?? brand);
}
