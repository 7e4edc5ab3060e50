import type { Device } from '@lailo/mobile/src/ports/index.ts';
import type { ReactNode } from 'react';

export function DevPage({ children }: { device: Device; children: ReactNode }): ReactNode {
  return children;
}
