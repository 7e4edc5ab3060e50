import { LANGUAGES } from '@lailo/transit';
import { darkPalette, lightPalette, type Colour, type Palette } from '../src/theme/palette.ts';
import { SYSTEM_WORDS } from './locales.ts';

/** JSON files by path. */
export type Resources = Record<string, object>;

const info = { author: 'xcode', version: 1 };

function swatch(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map((at) => `0x${hex.slice(at, at + 2)}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

/** apple-targets can write colours too, but it would read our sRGB values as Display P3. */
export function colourCatalogue(usual: Palette = lightPalette): Resources {
  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  const sets = (Object.keys(usual) as Colour[]).map((role) => [
    `Palette.xcassets/${role}.colorset/Contents.json`,
    { info, colors: [swatch(usual[role]), { ...swatch(darkPalette[role]), appearances }] },
  ]);
  return { 'Palette.xcassets/Contents.json': { info }, ...Object.fromEntries(sets) };
}

export function stringCatalogue(): Resources {
  const keys = Object.keys(SYSTEM_WORDS.en) as (keyof typeof SYSTEM_WORDS.en)[];
  const strings = keys.map((key) => {
    const localizations = LANGUAGES.map((language) => [
      language,
      { stringUnit: { state: 'translated', value: SYSTEM_WORDS[language][key] } },
    ]);
    return [key, { extractionState: 'manual', localizations: Object.fromEntries(localizations) }];
  });
  const catalogue = { sourceLanguage: 'en', version: '1.0', strings: Object.fromEntries(strings) };
  return { 'Localizable.xcstrings': catalogue };
}
