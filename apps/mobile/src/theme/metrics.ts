export const gap = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { badge: 7, control: 12, card: 16, sheet: 24, pill: 26, round: 999 } as const;

/** The smallest thing that a thumb can hit. */
export const TOUCH_SIZE = 44;

/** On a tablet, content stays a column that can be read. */
export const column = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

/** How far text follows the phone's setting. */
export const MAX_TEXT_SCALE = 2;

/** A title is large already, and stops where the next size down does. */
export const MAX_TITLE_SCALE = 1.6;

export const typeScale = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  time: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  control: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const;
