import type { NotificationService } from '../../ports/notifications.ts';

export interface Taps extends Pick<NotificationService, 'onOpen'> {
  /** Takes the data of a tapped notification. */
  report(data: Record<string, unknown> | undefined): void;
}

/** Holds a tap that comes before the app has screens to open it on. */
export function createTaps(): Taps {
  let waiting: string | undefined;
  let open: ((url: string) => void) | undefined;
  return {
    report(data) {
      if (typeof data?.url !== 'string') return;
      if (open) open(data.url);
      else waiting = data.url;
    },
    onOpen(listener) {
      open = listener;
      if (waiting) listener(waiting);
      waiting = undefined;
      return () => (open = undefined);
    },
  };
}
