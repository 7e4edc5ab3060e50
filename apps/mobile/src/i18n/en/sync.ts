import type { sync as zhHant } from '../zh-Hant/sync.ts';

export const sync: typeof zhHant = {};
