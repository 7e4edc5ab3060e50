import type { Operator } from '../network.ts';

/** A Taiwanese number of nine or ten digits. The field can hold several, and notes. */
const PHONE_NUMBER = /0(?:[\s()-]*\d){8,9}(?!\d)/;

export function phoneLink({ phone }: Pick<Operator, 'phone'>): string | undefined {
  const number = phone?.normalize('NFKC').match(PHONE_NUMBER)?.[0];
  return number && `tel:${number.replace(/\D/g, '')}`;
}

/** Only web addresses are opened. */
export function siteLink({ url }: Pick<Operator, 'url'>): string | undefined {
  return url && /^https?:\/\//i.test(url) ? url : undefined;
}
