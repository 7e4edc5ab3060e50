export type SqlValue = string | number | null;

/** The read-only bundle, as each platform's SQLite opens it. Blobs come as `Uint8Array`. */
export interface Bundle {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/** Follows `IN`, and takes a list of any length as one JSON parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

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
