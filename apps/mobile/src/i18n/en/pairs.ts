import type { pairs as zhHant } from '../zh-Hant/pairs.ts';

export const pairs: typeof zhHant = {};
