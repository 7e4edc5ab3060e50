import type { search as zhHant } from '../zh-Hant/search.ts';

export const search: typeof zhHant = {};
