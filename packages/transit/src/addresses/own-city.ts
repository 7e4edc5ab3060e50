import type { CityCode } from '../cities.ts';
import { groupBy } from '../collections.ts';

interface Found {
  label: string;
  name?: string | undefined;
  kind?: string | undefined;
  city?: string | undefined;
}

/** Many towns have a 中正路, and the relay is never told which the rider is in. */
export function ownCityFirst<Match extends Found>(
  matches: readonly Match[],
  city: CityCode,
): Match[] {
  const namesakes = groupBy(matches, ({ kind, name, label }) => `${kind} ${name ?? label}`);
  return [...namesakes.values()].flatMap((group) =>
    group.sort((a, b) => Number(b.city === city) - Number(a.city === city)),
  );
}
