export type SqlValue = string | number | null;

/** The read-only bundle, as each platform's SQLite opens it. Blobs come as `Uint8Array`. */
export interface Bundle {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/** Follows `IN`, and takes a list of any length as one JSON parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/**
 * `SELECT columns FROM source`, in no set order. The rows cross the driver as one JSON text, which
 * for hundreds of them is several times quicker than a value at a time.
 */
export async function selectTuples<Row extends SqlValue[]>(
  bundle: Bundle,
  columns: string,
  source: string,
  params: SqlValue[],
): Promise<Row[]> {
  const [answer] = await bundle.all<{ tuples: string }>(
    `SELECT json_group_array(json_array(${columns})) AS tuples FROM ${source}`,
    params,
  );
  return JSON.parse(answer!.tuples) as Row[];
}

/** Reads a small table once. A bundle never changes while it is open. */
export function oncePerBundle<Result>(
  read: (bundle: Bundle) => Promise<Result>,
): (bundle: Bundle) => Promise<Result> {
  const results = new WeakMap<Bundle, Promise<Result>>();
  return (bundle) => {
    let result = results.get(bundle);
    if (!result) {
      result = read(bundle);
      results.set(bundle, result);
      result.catch(() => results.delete(bundle));
    }
    return result;
  };
}
