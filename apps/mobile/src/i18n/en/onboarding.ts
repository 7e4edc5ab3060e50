import type { onboarding as zhHant } from '../zh-Hant/onboarding.ts';

export const onboarding: typeof zhHant = {};
