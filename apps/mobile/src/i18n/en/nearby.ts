import type { nearby as zhHant } from '../zh-Hant/nearby.ts';

export const nearby: typeof zhHant = {};
