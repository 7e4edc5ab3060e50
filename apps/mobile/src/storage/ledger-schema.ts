import { timestampSchema } from '@lailo/contract';
import type { Ledger, LedgerItem } from '@lailo/transit/ledger';
import { z } from 'zod';

export function ledgerSchema<Item extends LedgerItem>(
  item: z.ZodType<Item>,
): z.ZodType<Ledger<Item>> {
  return z.object({
    items: z.array(item),
    tombstones: z.array(z.object({ id: z.string(), deletedAt: timestampSchema })),
  });
}
