import { callKey } from '@lailo/transit';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../../i18n/useWords.ts';
import { Banner, Button, Card, Icon, Inline, Stack, SwitchRow } from '../../../kit/index.ts';
import { splitRouteName } from '../../../kit/route-number.ts';
import type { Wish } from '../agent/state.ts';
import { closeReminderSheet } from '../open-sheet.ts';
import { useArmedAt, useHabits, useReminders } from '../store.ts';
import { useCancelReminder } from '../useCancelReminder.ts';
import { useNotificationPermission } from '../useNotificationPermission.ts';
import type { Place } from './place.ts';
import { StopLink } from './StopLink.tsx';
import { useSubmission } from './useSubmission.ts';

interface ConfirmationProps {
  place: Place;
  wish: Wish;
  /** No reminder can be set, though a countdown can. */
  disabled: boolean;
  /** More switches, above the countdown's. */
  children?: ReactNode;
}

/** The foot of both forms. */
export function Confirmation({ place, wish, disabled, children }: ConfirmationProps): ReactElement {
  const { t, say } = useWords();
  const { permission, openSettings } = useNotificationPermission();
  const { submit, pending, failed } = useSubmission(wish);
  const cancel = useCancelReminder();
  const armed = useArmedAt(wish, wish.type);
  const withCountdown = useHabits((habits) => habits.withCountdown);
  const replaced = useReminders(({ countdown }) =>
    countdown && callKey(countdown) !== callKey(wish) ? countdown.route : undefined,
  );

  return (
    <>
      <Card>
        {children}
        <SwitchRow
          leading={<Icon glyph={Timer} />}
          title={t('reminders.countdown.title')}
          caption={
            replaced &&
            t('reminders.countdown.replaces', { route: splitRouteName(say(replaced)).label })
          }
          value={withCountdown}
          onChange={(value) => useHabits.setState({ withCountdown: value })}
        />
      </Card>
      {permission === 'denied' && (
        <Banner glyph={BellOff} message={t('reminders.noPermission', { context: wish.mode })} />
      )}
      {failed && (
        <Banner
          glyph={CloudAlert}
          message={failed.message}
          action={{ label: t('common.retry'), onPress: () => submit(failed.intent) }}
        />
      )}
      <Stack space="xs">
        {permission === 'denied' ? (
          <Button label={t('common.openSystemSettings')} onPress={openSettings} />
        ) : (
          <Button
            label={t(armed ? 'reminders.update' : 'reminders.confirm')}
            busy={pending === 'reminder'}
            disabled={disabled || !!pending}
            onPress={() => submit('reminder')}
          />
        )}
        <Inline wrap style={styles.lesser}>
          {armed ? (
            <Button
              look="destructive"
              glyph={BellOff}
              label={t('reminders.cancel')}
              onPress={() => {
                closeReminderSheet();
                cancel(armed.id);
              }}
            />
          ) : (
            <Button
              look="quiet"
              glyph={Timer}
              label={t('reminders.countdown.only')}
              busy={pending === 'countdown'}
              disabled={!!pending}
              onPress={() => submit('countdown')}
            />
          )}
          <StopLink stop={place.call.stop} />
        </Inline>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ lesser: { justifyContent: 'space-around' } });
