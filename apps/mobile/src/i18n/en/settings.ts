import type { settings as zhHant } from '../zh-Hant/settings.ts';

export const settings: typeof zhHant = {};
