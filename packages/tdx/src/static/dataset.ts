import { z } from 'zod';

export interface Records<Row> {
  rows: Row[];
  /** Records that could not be understood. */
  skipped: number;
}

/** One of TDX's rarely changing lists. */
export interface Dataset<Row = unknown> {
  /** Under the API's base, and under a snapshot's `tdx` folder. */
  path: string;
  /** Throws if the body is not this list. One bad record doesn't lose the rest. */
  read(body: unknown): Records<Row>;
}

export function dataset<Row>(
  path: string,
  record: z.ZodType<Row>,
  list: z.ZodType<unknown[]> = z.array(z.unknown()),
): Dataset<Row> {
  return {
    path,
    read(body) {
      const records = list.safeParse(body).data;
      if (!records) throw new Error('it is not a list of records');
      const rows = records.flatMap((each) => {
        const parsed = record.safeParse(each);
        return parsed.success ? [parsed.data] : [];
      });
      if (records.length > 0 && rows.length === 0) {
        throw new Error('none of its records has the expected fields');
      }
      return { rows, skipped: records.length - rows.length };
    },
  };
}
