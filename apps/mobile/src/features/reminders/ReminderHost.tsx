import { callOfLink, parseLink } from '@lailo/contract';
import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useDevice } from '../../hooks/useDevice.ts';
import { closeReminderSheet, useSheet } from './open-sheet.ts';
import { ReminderSheet } from './sheet/ReminderSheet.tsx';
import { useAgent } from './useAgent.ts';

/** Shows the reminder sheet over any screen, and ties reminders to the app's comings and goings. */
export function ReminderHost(): ReactElement | null {
  const { notifications } = useDevice();
  const { navigate } = useNavigation();
  const { request, opened } = useSheet();
  const agent = useAgent();

  const openTapped = useEffectEvent((url: string) => {
    const link = parseLink(url);
    closeReminderSheet();
    if (link?.to !== 'route') return navigate('Tabs', { screen: 'Favourites' }, { pop: true });
    navigate('Route', callOfLink(link));
  });
  useEffect(() => notifications.onOpen(openTapped), [notifications]);
  useEffect(() => focusManager.subscribe((inFront) => inFront && agent.reconcile()), [agent]);

  return request && <ReminderSheet key={opened} request={request} />;
}
