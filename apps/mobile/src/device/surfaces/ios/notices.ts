import { noticeTemplates } from '@lailo/contract/reminders';
import { i18n } from '../../../i18n/index.ts';
import { currentWords } from '../../../i18n/useWords.ts';
import { storesLoaded } from '../../../storage/stored.ts';
import { appGroup } from './app-group.ts';

function leaveTemplates(): void {
  for (const [key, template] of Object.entries(noticeTemplates(currentWords().language))) {
    appGroup.set(key, template);
  }
}

/** Keeps the extension that words pushed reminders in the rider's language. */
export async function shareNoticeWords(): Promise<void> {
  await storesLoaded();
  leaveTemplates();
  i18n.on('languageChanged', leaveTemplates);
}
