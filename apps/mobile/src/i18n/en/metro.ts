import type { metro as zhHant } from '../zh-Hant/metro.ts';

export const metro: typeof zhHant = {};
