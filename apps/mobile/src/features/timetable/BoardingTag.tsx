import type { Call } from '@lailo/transit';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Tag } from '../../kit/index.ts';

/** Marks a stop where riders can only board or only alight. */
export function BoardingTag({ call: { boarding } }: { call: Call }): ReactElement | null {
  const { t } = useWords();
  return boarding === 'both' ? null : <Tag label={t(`common.boarding.${boarding}`)} />;
}
