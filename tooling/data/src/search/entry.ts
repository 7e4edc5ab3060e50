import type { TermField } from '@lailo/network/search';
import type { CityCode } from '@lailo/transit';

export type Terms = Partial<Record<TermField, string[]>>;

/** A route, stop or station as Search finds it. */
export interface SearchEntry extends Terms {
  key: number;
  /** Where it counts as local. */
  cities: CityCode[];
}
