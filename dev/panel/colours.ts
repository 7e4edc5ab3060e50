import type { Palette } from '@lailo/mobile/src/theme/palette.ts';
import type { CSSProperties } from 'react';

export function colourVariables(palette: Palette): CSSProperties {
  return Object.fromEntries(Object.entries(palette).map(([role, colour]) => [`--${role}`, colour]));
}

/** A role in the palette, or `#RRGGBB`. */
export function paint(colour: string): string {
  return colour.startsWith('#') ? colour : `var(--${colour})`;
}
