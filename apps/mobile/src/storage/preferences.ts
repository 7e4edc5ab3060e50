import { CITY_CODES, DEFAULT_CITY, LANGUAGES } from '@lailo/transit';
import { z } from 'zod';
import { stored } from './stored.ts';

const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(['system', 'light', 'dark']),
  showBikes: z.boolean(),
  /** Where the rider was last seen, or the city that they picked. */
  city: z.enum(CITY_CODES),
});
export type Preferences = z.output<typeof preferencesSchema>;

export const usePreferences = stored('preferences', {
  schema: preferencesSchema,
  initial: { language: 'system', appearance: 'system', showBikes: false, city: DEFAULT_CITY },
});

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
