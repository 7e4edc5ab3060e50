import type { places as zhHant } from '../zh-Hant/places.ts';

export const places: typeof zhHant = {};
