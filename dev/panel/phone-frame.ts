import { LINK_SCHEME, formatLink, type Link } from '@lailo/contract';
import { usePhone, type Phone } from '../browser/phone.ts';
import { usePayloads } from '../browser/surfaces/payloads.ts';

export const PHONE_FRAME = 'lailo-phone';
const WIDE_WINDOW = 900;

/** True for the page around the frame, which shows the panel and runs no app itself. */
export const showsPanel = window.innerWidth >= WIDE_WINDOW && window.name !== PHONE_FRAME;

/** The page's own address, marked because browsers refuse to frame a page in itself. */
export function phoneAddress(): string {
  const address = new URL(window.location.href);
  address.searchParams.set('framed', 'true');
  return address.href;
}

export function phoneWindow(): Window | null | undefined {
  return document.querySelector<HTMLIFrameElement>(`[name=${PHONE_FRAME}]`)?.contentWindow;
}

export function steerPhone(changes: Partial<Phone>): void {
  // A frame that is still loading finds the change in the session's storage.
  usePhone.setState(changes);
  phoneWindow()?.steerPhone?.(changes);
}

export function openInPhone(link: Link): void {
  phoneWindow()?.location.assign(formatLink(link).replace(`${LINK_SCHEME}:/`, ''));
}

// The app in the frame writes to both stores: permissions that it asked for, and what it shows.
if (showsPanel) {
  window.addEventListener('storage', () => {
    void usePhone.persist.rehydrate();
    void usePayloads.persist.rehydrate();
  });
}
