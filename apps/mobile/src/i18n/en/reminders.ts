import type { reminders as zhHant } from '../zh-Hant/reminders.ts';

export const reminders: typeof zhHant = {};
