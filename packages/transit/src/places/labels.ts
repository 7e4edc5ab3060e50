import { foldText, type Name } from '../text.ts';

export const MAX_LABEL_LENGTH = 20;

export const PLACE_ROLES = ['home', 'work'] as const;
export type PlaceRole = (typeof PLACE_ROLES)[number];

/** A label that is one of these words has that role, whichever language it was saved in. */
export const ROLE_LABELS: Record<PlaceRole, Name> = {
  home: { zh: '住家', en: 'Home' },
  work: { zh: '公司', en: 'Work' },
};

export function roleOfLabel(label: string): PlaceRole | undefined {
  return PLACE_ROLES.find((role) =>
    Object.values(ROLE_LABELS[role]).map(foldText).includes(foldText(label)),
  );
}

export function nameOfLabel(label: string): Name {
  const role = roleOfLabel(label);
  return role ? ROLE_LABELS[role] : { zh: label, en: label };
}

export function isSameLabel(a: string, b: string): boolean {
  return foldText(nameOfLabel(a).en) === foldText(nameOfLabel(b).en);
}

export function tidyLabel(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

export function faultOfLabel(label: string): 'empty' | 'tooLong' | undefined {
  if (foldText(label) === '') return 'empty';
  return [...tidyLabel(label)].length > MAX_LABEL_LENGTH ? 'tooLong' : undefined;
}
