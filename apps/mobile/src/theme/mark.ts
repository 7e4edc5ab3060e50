import { lightPalette } from './palette.ts';

interface MarkOptions {
  /** The square behind the sign; none leaves it clear. */
  ground?: { fill: string; radius: number };
  /** Shrinks the sign towards the centre, for launchers that crop. */
  scale?: number;
  /** Draws the whole sign in one colour. */
  ink?: string;
}

export const MARK_GROUND = { fill: lightPalette.brand, radius: 24 };

/** Taiwan's round bus-stop sign on its pole, with three motion lines, as SVG. */
export function drawMark({ ground, scale = 1, ink }: MarkOptions): string {
  const paper = ink ?? lightPalette.background;
  const square = ground
    ? `<rect width="100" height="100" rx="${ground.radius}" fill="${ground.fill}"/>`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${square}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" stroke-linecap="round">
      <path d="M60 63V83" stroke="${paper}" stroke-width="7"/>
      <circle cx="60" cy="39" r="${ink ? 14 : 20}" fill="${ink ?? lightPalette.sign}"/>
      <circle cx="60" cy="39" r="21.5" fill="none" stroke="${paper}" stroke-width="5"/>
      <path d="M20 27H30M13 39H28M20 51H30" stroke="${paper}" stroke-width="5"/>
    </g>
  </svg>`;
}
