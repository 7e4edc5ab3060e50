import type { Direction, Stop } from '@lailo/transit';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Tag } from '../../kit/index.ts';
import { useArmedAt } from './store.ts';

interface ReminderTagProps {
  routeId: string;
  direction: Direction;
  stop: Stop;
  visit: number;
}

/** Marks a stop on the route line that has an armed reminder. */
export function ReminderTag({ stop, ...call }: ReminderTagProps): ReactElement | null {
  const { t } = useWords();
  const armed = useArmedAt({ ...call, stopId: stop.id });
  if (!armed) return null;
  const label =
    armed.type === 'board'
      ? t('common.minutes', { minutes: armed.leadMin })
      : t('reminders.alightTag');
  return <Tag tone="brand" glyph={BellRing} label={label} />;
}
