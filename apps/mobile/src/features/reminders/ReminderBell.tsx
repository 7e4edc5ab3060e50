import type { StopService } from '@lailo/transit';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { IconButton } from '../../kit/index.ts';
import { openReminderSheet } from './open-sheet.ts';
import { useArmedAt } from './store.ts';

/** Opens the reminder sheet from a row, and is lit while a reminder is armed there. */
export function ReminderBell({ service }: { service: StopService }): ReactElement {
  const { t, say } = useWords();
  const { route, direction, stop, visit, patternId } = service;
  const call = { routeId: route.id, direction, stopId: stop.id, visit };
  const armed = useArmedAt(call);
  return (
    <IconButton
      glyph={armed ? BellRing : Bell}
      size={20}
      colour={armed ? 'brand' : 'muted'}
      fill={armed && 'brandTint'}
      label={t(armed ? 'reminders.bellArmed' : 'reminders.bell', { route: say(route.name) })}
      onPress={() => openReminderSheet({ ...call, patternId })}
    />
  );
}
