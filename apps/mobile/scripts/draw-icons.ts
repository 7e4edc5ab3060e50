import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { drawMark, MARK_GROUND } from '../src/theme/mark.ts';
import { darkPalette } from '../src/theme/palette.ts';

const WHITE = '#FFFFFF';
// Android's launchers show only the middle two thirds of an adaptive icon.
const ADAPTIVE_SCALE = 0.6;

const images: Record<string, [size: number, svg: string]> = {
  icon: [1024, drawMark({ ground: { ...MARK_GROUND, radius: 0 }, scale: 0.9 })],
  'icon-dark': [1024, drawMark({ ground: { fill: darkPalette.brandTint, radius: 0 }, scale: 0.9 })],
  'icon-foreground': [1024, drawMark({ scale: ADAPTIVE_SCALE })],
  'icon-monochrome': [1024, drawMark({ scale: ADAPTIVE_SCALE, ink: WHITE })],
  'icon-notification': [96, drawMark({ scale: 1.2, ink: WHITE })],
  splash: [512, drawMark({ ground: MARK_GROUND })],
};

for (const [name, [size, svg]] of Object.entries(images)) {
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render().asPng();
  writeFileSync(new URL(`../assets/${name}.png`, import.meta.url), png);
}
