import { isRide, type Leg } from '@lailo/transit/plan';
import type { Palette } from '../../../theme/index.ts';

export function colourOfLeg(leg: Leg, { brand, muted }: Palette): string {
  return isRide(leg) ? (leg.options[0].line?.colour ?? brand) : muted;
}
