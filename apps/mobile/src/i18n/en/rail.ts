import type { rail as zhHant } from '../zh-Hant/rail.ts';

export const rail: typeof zhHant = {};
