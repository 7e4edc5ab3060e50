import type { Route } from '@lailo/transit';

/** Routes named after a colour wear it in both themes. */
export const NAMED_COLOURS: Record<string, string> = {
  紅: '#B93129',
  藍: '#1C5FB0',
  綠: '#1F7A3D',
  棕: '#7B5230',
  橘: '#B85400',
  黃: '#F2C230',
};

export function colourOfRoute({ line, name }: Pick<Route, 'line' | 'name'>): string | undefined {
  // 紅30 and 綠幹線 are colour routes; 紅樹林線 and 綠島線 are named after places.
  const colourWord = /^(.)(?:\d|幹線|線|$)/.exec(name.zh)?.[1];
  return line?.colour ?? NAMED_COLOURS[colourWord ?? ''];
}

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function luminance(colour: string): number {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const level = parseInt(colour.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** WCAG's contrast ratio of two `#RRGGBB` colours. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** White where that can be read on `fill`, else black. */
export function inkOn(fill: string): string {
  return contrast('#FFFFFF', fill) >= 4.5 ? '#FFFFFF' : '#000000';
}
