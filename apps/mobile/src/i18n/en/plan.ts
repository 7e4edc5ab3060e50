import type { plan as zhHant } from '../zh-Hant/plan.ts';

export const plan: typeof zhHant = {};
