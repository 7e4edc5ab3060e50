import { LANGUAGES } from '@lailo/transit';
import { z } from 'zod';

/** A role in the palette, or `#RRGGBB`. */
const colourSchema = z.string();

/** A route badge or a time. Without a fill it is outlined. */
export const pillSchema = z.object({
  text: z.string(),
  ink: colourSchema,
  fill: colourSchema.optional(),
});
export type Pill = z.output<typeof pillSchema>;

export const frameRowSchema = z.object({
  id: z.string(),
  badge: pillSchema,
  /** Absent where there is no room. */
  headsign: z.string().optional(),
  /** "Last bus", "scheduled" or both, which a narrow widget puts on two lines. */
  mark: z.string().optional(),
  time: pillSchema,
});
export type FrameRow = z.output<typeof frameRowSchema>;

export const frameStopSchema = z.object({
  id: z.string(),
  name: z.string(),
  side: z.string().optional(),
  url: z.url(),
  /** Why it has no rows. */
  notice: z.string().optional(),
  rows: z.array(frameRowSchema),
});
export type FrameStop = z.output<typeof frameStopSchema>;

/** A frame is worded and ordered already. It is drawn from its time until the next frame's. */
const frameSchema = z.object({
  /** Epoch seconds. */
  from: z.int(),
  footer: z.string(),
  stale: z.boolean(),
  /** Takes the place of everything else when there are no stops. */
  notice: z.string().optional(),
});

export const widgetFrameSchema = frameSchema.extend({
  /** What a tap beside the stops opens. */
  url: z.url(),
  /** Each stop has only a row's height, for its name and its next arrival. */
  compact: z.boolean(),
  /** From the top, each with the stops that stand side by side. */
  lines: z.array(z.array(frameStopSchema)),
});
export type WidgetFrame = z.output<typeof widgetFrameSchema>;

export const widgetTimelineSchema = z.object({
  frames: z.array(widgetFrameSchema),
  /** Epoch seconds. */
  reloadAt: z.int(),
});
export type WidgetTimeline = z.output<typeof widgetTimelineSchema>;

export const listFrameSchema = frameSchema.extend({ stops: z.array(frameStopSchema) });
export type ListFrame = z.output<typeof listFrameSchema>;

export const watchPayloadSchema = z.object({
  language: z.enum(LANGUAGES),
  frames: z.array(listFrameSchema),
});
export type WatchPayload = z.output<typeof watchPayloadSchema>;
