import { callKey } from '@lailo/transit';
import { useWords } from '../../i18n/useWords.ts';
import { confirmByTouch, toast } from '../../kit/index.ts';
import { wishAgain, type Wish } from './agent/state.ts';
import { useAgent } from './useAgent.ts';
import { wordFailure } from './wording.ts';

/** Cancels a reminder along with its countdown, and offers Undo. */
export function useCancelReminder(): (id: string) => void {
  const words = useWords();
  const { reminders, countdown } = useAgent();
  return (id) => {
    const reminder = reminders.findArmed(id);
    if (!reminder) return;
    const counting = countdown.running && callKey(countdown.running) === callKey(reminder);
    void reminders.cancel(id);
    if (counting) countdown.stop();

    async function undo(wish: Wish): Promise<void> {
      await reminders.arm(wish);
      if (counting) await countdown.start(wish);
    }
    confirmByTouch();
    toast(words.t('reminders.cancelled'), {
      label: words.t('common.undo'),
      onPress: () => undo(wishAgain(reminder)).catch((error) => toast(wordFailure(words, error))),
    });
  };
}
