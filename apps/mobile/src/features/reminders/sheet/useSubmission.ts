import { useMutation } from '@tanstack/react-query';
import { useWords } from '../../../i18n/useWords.ts';
import { confirmByTouch, toast } from '../../../kit/index.ts';
import type { Wish } from '../agent/state.ts';
import { closeReminderSheet, useSheet } from '../open-sheet.ts';
import { noteHabit, useHabits } from '../store.ts';
import { useAgent } from '../useAgent.ts';
import { useNotificationPermission } from '../useNotificationPermission.ts';
import { wordFailure } from '../wording.ts';

type Intent = 'reminder' | 'countdown';

interface Submission {
  submit(intent: Intent): void;
  pending: Intent | undefined;
  failed: { intent: Intent; message: string } | undefined;
}

export function useSubmission(wish: Wish): Submission {
  const words = useWords();
  const { t } = words;
  const { reminders, countdown } = useAgent();
  const { ask } = useNotificationPermission();

  /** Gives what to tell the rider, or null if they wouldn't allow notifications. */
  async function carryOut(intent: Intent): Promise<string | null> {
    const permission = await ask();
    if (intent === 'countdown') {
      await countdown.start(wish);
      return countdown.running
        ? t('reminders.countdown.started')
        : t('reminders.countdown.arrived', { context: wish.mode });
    }
    if (permission !== 'granted') return null;
    await reminders.arm(wish);
    noteHabit(wish);
    if (!useHabits.getState().withCountdown) return t('reminders.armed');
    return countdown.start(wish).then(
      () => t('reminders.armed'),
      () => t('reminders.countdown.failed'),
    );
  }

  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: carryOut,
    networkMode: 'always',
    onSuccess(message) {
      if (!message) return;
      confirmByTouch();
      toast(message);
    },
    onError(failure) {
      // A rider who has already swiped the sheet away must not think that it is set.
      if (!useSheet.getState().request) toast(wordFailure(words, failure));
    },
  });

  return {
    submit: (intent) => mutate(intent, { onSuccess: (done) => done && closeReminderSheet() }),
    pending: isPending ? variables : undefined,
    failed: error ? { intent: variables, message: wordFailure(words, error) } : undefined,
  };
}
