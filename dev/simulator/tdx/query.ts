import { z } from 'zod';
import { parseFilter, type Row } from './filter.ts';

const count = z.coerce.number().int().nonnegative();

export const querySchema = z.object({
  $format: z.string().regex(/^json$/i),
  $filter: z.string().transform(parseFilter).optional(),
  $select: z
    .string()
    .transform((fields) => fields.split(',').map((field) => field.trim()))
    .optional(),
  $top: count.default(Infinity),
  $skip: count.default(0),
});
export type Query = z.output<typeof querySchema>;

function pick(row: Row, fields: string[]): Row {
  const picked: Row = {};
  for (const field of fields) picked[field] = row[field];
  return picked;
}

function queryRows(rows: Row[], { $filter, $select, $skip, $top }: Query): Row[] {
  const page = ($filter ? rows.filter($filter.matches) : rows).slice($skip, $skip + $top);
  return $select ? page.map((row) => pick(row, $select)) : page;
}

/** A query acts on an envelope's list and leaves its other fields alone. */
export function applyQuery(answer: object, query: Query): object {
  if (Array.isArray(answer)) return queryRows(answer, query);
  return Object.fromEntries(
    Object.entries(answer).map(([field, value]) => [
      field,
      Array.isArray(value) ? queryRows(value, query) : value,
    ]),
  );
}
