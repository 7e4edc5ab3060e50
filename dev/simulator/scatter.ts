import { crc32 } from 'node:zlib';

/** A whole number below `limit` that looks random and is always the same for one key. */
export function scatter(key: string, limit: number): number {
  return crc32(key) % limit;
}
