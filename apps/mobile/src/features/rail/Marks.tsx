import type { ReactElement } from 'react';
import { Tag } from '../../kit/index.ts';
import type { Mark } from './wording.ts';

/** Tags for a line that the caller lays out. */
export function Marks({ marks }: { marks: Mark[] }): ReactElement[] {
  return marks.map((mark) => <Tag key={mark.label} {...mark} />);
}
