import type { SampleFiles } from '../part.ts';

export function railFiles(): SampleFiles {
  return {};
}
