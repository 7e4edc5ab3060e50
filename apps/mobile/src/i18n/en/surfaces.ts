import type { surfaces as zhHant } from '../zh-Hant/surfaces.ts';

export const surfaces: typeof zhHant = {};
