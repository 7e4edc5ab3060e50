import type { SampleFiles } from '../part.ts';

export function bikeFiles(): SampleFiles {
  return {};
}
