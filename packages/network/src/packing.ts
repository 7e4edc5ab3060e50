import type { LatLon } from '@lailo/transit';

/** Packs 31-bit integers as zigzag varints of the difference from the one `stride` before. */
export function packDeltas(values: readonly number[], stride = 1): Uint8Array {
  const bytes: number[] = [];
  values.forEach((value, index) => {
    const delta = value - (values[index - stride] ?? 0);
    let rest = ((delta << 1) ^ (delta >> 31)) >>> 0;
    for (; rest > 0x7f; rest >>>= 7) bytes.push((rest & 0x7f) | 0x80);
    bytes.push(rest);
  });
  return Uint8Array.from(bytes);
}

export function unpackDeltas(bytes: Uint8Array, stride = 1): number[] {
  const values: number[] = [];
  let zigzag = 0;
  let shift = 0;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index]!;
    zigzag |= (byte & 0x7f) << shift;
    shift += 7;
    if (byte > 0x7f) continue;
    const base = values.length < stride ? 0 : values[values.length - stride]!;
    values.push(base + ((zigzag >>> 1) ^ -(zigzag & 1)));
    zigzag = shift = 0;
  }
  return values;
}

/** Steps of about a metre. */
const SHAPE_SCALE = 1e5;

export function packShape(points: readonly LatLon[]): Uint8Array {
  const scaled = points.flatMap(({ lat, lon }) => [lat * SHAPE_SCALE, lon * SHAPE_SCALE]);
  return packDeltas(scaled.map(Math.round), 2);
}

export function unpackShape(bytes: Uint8Array): LatLon[] {
  const values = unpackDeltas(bytes, 2);
  return Array.from({ length: values.length / 2 }, (_, index) => ({
    lat: values[2 * index]! / SHAPE_SCALE,
    lon: values[2 * index + 1]! / SHAPE_SCALE,
  }));
}

const UNPUBLISHED = -1;

export function packOffsets(offsets: readonly (number | null)[]): Uint8Array {
  return packDeltas(offsets.map((offset) => offset ?? UNPUBLISHED));
}

export function unpackOffsets(bytes: Uint8Array): (number | null)[] {
  return unpackDeltas(bytes).map((offset) => (offset === UNPUBLISHED ? null : offset));
}
