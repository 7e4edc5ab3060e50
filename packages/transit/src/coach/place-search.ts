import { ranked } from '../ranking.ts';
import { foldText } from '../text.ts';
import type { CoachPlace } from './places.ts';

/** A place as the picker lists it. */
export interface ListedPlace {
  place: CoachPlace;
  townId: number | null;
  /** How many coach routes call there. */
  routes: number;
}

const MAX_RESULTS = 40;

const fold = (text: string): string => foldText(text).replace('火車站', '車站');

/**
 * Folds every name once. Roadside stops come after the other kinds, and within each half, names
 * that start with the text come first, in the order given.
 */
export function createPlaceSearch(places: readonly ListedPlace[]): (text: string) => ListedPlace[] {
  let entries: { listed: ListedPlace; names: string }[] | undefined;
  return (text) => {
    const wanted = fold(text);
    if (wanted === '') return [];
    entries ??= places.map((listed) => ({
      listed,
      // Folding removes spaces, so one can mark where each name starts.
      names: ` ${fold(listed.place.name.zh)} ${fold(listed.place.name.en)}`,
    }));
    const matches = entries.filter(({ names }) => names.includes(wanted));
    return ranked(matches, ({ listed, names }) => [
      listed.place.kind === 'stop',
      !names.includes(` ${wanted}`),
    ])
      .slice(0, MAX_RESULTS)
      .map(({ listed }) => listed);
  };
}
