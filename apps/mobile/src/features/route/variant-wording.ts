import { tellingStops, type Pattern, type Variant } from '@lailo/transit';
import type { Words } from '../../i18n/useWords.ts';

function wordEnds({ say }: Words, { calls }: Pattern): string {
  return `${say(calls[0]!.stop.name)} – ${say(calls[calls.length - 1]!.stop.name)}`;
}

/** Names a variant by its ends or, where they are the main way's too, by where it goes between. */
export function wordVariant(
  words: Words,
  variant: Variant,
  variants: Variant[],
): { title: string; caption: string } {
  const { t, say, dotted } = words;
  const { pattern } = variant;
  const main = variants[0]!.pattern;
  const ends = wordEnds(words, pattern);
  const stops = tellingStops(variant, variants).map((stop) => say(stop.name));
  const via = stops.length > 0 && t('route.via', { stops: words.listed(stops) });
  const length = t('route.stopCount', { total: pattern.calls.length });
  const ownName = pattern.name.zh !== main.name.zh && say(pattern.name);

  return pattern.id !== main.id && ends === wordEnds(words, main)
    ? { title: dotted(ownName, via || length), caption: dotted(ends, via && length) }
    : { title: dotted(ownName, ends), caption: dotted(via, length) };
}
