import { z } from 'zod';
import { stored } from '../../storage/stored.ts';
import { knowledgeSchema } from './file.ts';

export const useSyncState = stored('sync', {
  schema: knowledgeSchema.extend({
    enabled: z.boolean(),
    /** Names this phone's file. It is made anew on other hardware, so no two phones share one. */
    device: z.object({ id: z.string(), hardwareId: z.string() }).nullable(),
    /** Null while signed out. */
    syncedAt: z.number().nullable(),
  }),
  initial: { enabled: false, device: null, syncedAt: null, seen: {}, origins: {} },
});
