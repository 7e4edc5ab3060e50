import type { SampleFiles } from '../part.ts';
import { thsrFiles } from './thsr.ts';
import { traFiles } from './tra.ts';

export function railFiles(): SampleFiles {
  return { ...traFiles(), ...thsrFiles() };
}
