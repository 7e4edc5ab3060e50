import type { route as zhHant } from '../zh-Hant/route.ts';

export const route: typeof zhHant = {};
