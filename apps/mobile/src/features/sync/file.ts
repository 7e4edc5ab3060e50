import { z } from 'zod';
import { favouriteListSchema } from '../favourites/schema.ts';
import { placeLedgerSchema } from '../places/schema.ts';

const originsSchema = z.record(z.string(), z.tuple([z.string(), z.int()]));

/** What a device knows of the others: see `mergeCopies`. */
export const knowledgeSchema = z.object({
  seen: z.record(z.string(), z.int()),
  origins: originsSchema,
});

const syncFileSchema = knowledgeSchema.extend({
  format: z.literal(1),
  favourites: favouriteListSchema,
  places: placeLedgerSchema,
});

/** One device's file. */
export type SyncFile = z.output<typeof syncFileSchema>;

export function fileNameOf(device: string): string {
  return `lailo-${device}.json`;
}

/** Undefined for a file that is damaged or of a newer format. */
export function readSyncFile(text: string): SyncFile | undefined {
  try {
    return syncFileSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
