/**
 * A part of the sample: each file's content by its path in the snapshot, such as
 * `tdx/v3/Rail/TRA/Station.json.gz`. Objects are written as JSON, and `.gz` files are compressed.
 */
export type SampleFiles = Record<string, object | string>;
