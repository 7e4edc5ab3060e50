import type { Platform } from '@lailo/transit/metro';
import type { ReactElement } from 'react';
import { Inline } from '../../kit/index.ts';
import { LineTag } from './LineTag.tsx';

/** A station's codes, each in its line's colour. */
export function PlatformCodes({ platforms }: { platforms: readonly Platform[] }): ReactElement {
  return (
    <Inline space="xs">
      {platforms.map(({ id, code, line: { colour } }) => (
        <LineTag key={id} code={code} colour={colour} />
      ))}
    </Inline>
  );
}
