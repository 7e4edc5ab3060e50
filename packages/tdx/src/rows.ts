import type { z } from 'zod';
import { TdxError } from './errors.ts';
import type { TdxRequest } from './request.ts';

/** A request, and how to read each row of its answer. */
export interface TdxQuery<Row> extends TdxRequest {
  row: z.ZodType<Row>;
}

/** v2 mostly answers with a bare list, and v3 with an object around one. */
function listIn(body: unknown): unknown[] {
  const list = Array.isArray(body) ? body : Object.values(body ?? {}).find(Array.isArray);
  if (!list) throw new TdxError('malformed', 'TDX answered without a list of rows.');
  return list;
}

/** The rows that fit `schema`. When none does, the answer is damaged and not just empty. */
export function readRows<Row>(body: unknown, schema: z.ZodType<Row>): Row[] {
  const list = listIn(body);
  const rows: Row[] = [];
  for (const item of list) {
    const result = schema.safeParse(item);
    if (result.success) rows.push(result.data);
  }
  if (rows.length === 0 && list.length > 0) {
    throw new TdxError('malformed', `None of the ${list.length} rows from TDX could be read.`);
  }
  return rows;
}
