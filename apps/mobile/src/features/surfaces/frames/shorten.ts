import type { Pill } from '@lailo/contract/surfaces';
import { widthInDigits } from '../../../kit/text-width.ts';

const FIRST_NUMBER = /[A-Z]?\d+(?:[A-Z](?![a-z]))?/;

function cut(text: string, digits: number): string {
  const characters = [...text];
  while (characters.length > 1 && widthInDigits(characters.join('')) >= digits) characters.pop();
  return `${characters.join('').replace(/[\s.(-]+$/, '')}…`;
}

/** A route's name in about that many digits' width. Its number stays whole: 內科…16, 紅25…. */
export function shortenRoute(name: string, digits: number): string {
  if (widthInDigits(name) <= digits) return name;
  const match = FIRST_NUMBER.exec(name);
  if (!match) return cut(name, digits);

  const [before, number] = [name.slice(0, match.index), match[0]];
  const lead = before + number;
  if (widthInDigits(lead) < digits) return cut(name, digits);
  if (widthInDigits(before) > 3) return cut(before, digits - number.length) + number;
  return lead === name ? name : `${lead}…`;
}

/** Such a pill is drawn in smaller type. PillView.swift tells them apart in nearly the same way. */
export function isLong(text: string): boolean {
  return widthInDigits(text) > 5 || text.includes('…');
}

export function shortenBadge<Row extends { badge: Pill }>(row: Row, digits: number): Row {
  return { ...row, badge: { ...row.badge, text: shortenRoute(row.badge.text, digits) } };
}
