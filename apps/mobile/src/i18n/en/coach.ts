import type { coach as zhHant } from '../zh-Hant/coach.ts';

export const coach: typeof zhHant = {};
