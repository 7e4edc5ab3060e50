import { callKey } from '@lailo/transit';
import { useWords } from '../../i18n/useWords.ts';
import { confirmByTouch, toast } from '../../kit/index.ts';
import type { ArmedChoice } from './store.ts';
import { useAgent } from './useAgent.ts';

/** A rider who no longer wants the bus doesn't want its countdown either. */
export function useCancelReminder(): (reminder: ArmedChoice) => void {
  const { t } = useWords();
  const { reminders, countdown } = useAgent();
  return (reminder) => {
    void reminders.cancel(reminder.id);
    if (countdown.running && callKey(countdown.running) === callKey(reminder)) countdown.stop();
    confirmByTouch();
    toast(t('reminders.cancelled'));
  };
}
