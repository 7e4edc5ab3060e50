import type { favourites as zhHant } from '../zh-Hant/favourites.ts';

export const favourites: typeof zhHant = {};
