import type { stop as zhHant } from '../zh-Hant/stop.ts';

export const stop: typeof zhHant = {};
