/**
 * A copy for keeping. `JSON.parse` leaves no spare room in an object, and shares shapes and short
 * strings with every other copy, where SQLite's rows and spread objects each have their own.
 */
export function compact<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}
