import type { z } from 'zod';
import { TdxError } from './errors.ts';
import type { TdxRequest } from './request.ts';

export interface RowRules<Row> {
  row: z.ZodType<Row>;
  /** Folds a stretch of rows into fewer while the rest of the answer is still being read. */
  merge?(rows: Row[]): Row[];
}

/** A request, and how to read each row of its answer. */
export interface TdxQuery<Row> extends TdxRequest, RowRules<Row> {}

/** v2 mostly answers with a bare list, and v3 with an object around one. */
function listIn(body: unknown): unknown[] | undefined {
  return Array.isArray(body) ? body : Object.values(body ?? {}).find(Array.isArray);
}

/** Gathers the rows that fit a schema, from an answer that may come in pieces. */
export class RowReader<Row> {
  private readonly rows: Row[] = [];
  private seen = 0;
  private hasList = false;

  constructor(private readonly rules: RowRules<Row>) {}

  add(piece: unknown): this {
    const list = listIn(piece);
    if (!list) return this;
    this.hasList = true;
    this.seen += list.length;
    const fitting: Row[] = [];
    for (const item of list) {
      const result = this.rules.row.safeParse(item);
      if (result.success) fitting.push(result.data);
    }
    for (const row of this.rules.merge?.(fitting) ?? fitting) this.rows.push(row);
    return this;
  }

  /** When no row fits, the answer is damaged and not just empty. */
  finish(): Row[] {
    if (!this.hasList) throw new TdxError('malformed', 'TDX answered without a list of rows.');
    if (this.rows.length === 0 && this.seen > 0) {
      throw new TdxError('malformed', `None of the ${this.seen} rows from TDX could be read.`);
    }
    return this.rows;
  }
}

export function readRows<Row>(body: unknown, schema: z.ZodType<Row>): Row[] {
  return new RowReader({ row: schema }).add(body).finish();
}
