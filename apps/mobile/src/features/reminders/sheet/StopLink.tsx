import type { Stop } from '@lailo/transit';
import { NavigationContainerRefContext } from '@react-navigation/native';
import Signpost from 'lucide-react-native/icons/signpost';
import { useContext, type ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { Button } from '../../../kit/index.ts';
import { closeReminderSheet } from '../open-sheet.ts';

/** Leads to the stop's other routes, unless the sheet lies over them. A pier has none. */
export function StopLink({ stop }: { stop: Stop }): ReactElement | null {
  const { t } = useWords();
  const navigation = useContext(NavigationContainerRefContext);
  if (stop.kind === 'ferry') return null;
  if (!navigation || navigation.getCurrentRoute()?.name === 'Stop') return null;
  return (
    <Button
      look="quiet"
      glyph={Signpost}
      label={t('reminders.allRoutes')}
      onPress={() => {
        closeReminderSheet();
        navigation.navigate('Stop', { stopId: stop.id });
      }}
    />
  );
}
