import type { CountdownContent } from '@lailo/contract/reminders';
import type { CountdownAttributes, WatchPayload, WidgetTimeline } from '@lailo/contract/surfaces';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** In points, on an iPhone that is 390 wide. */
export const WIDGET_SIZES = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};
export type WidgetFamily = keyof typeof WIDGET_SIZES;

export interface Activity {
  attributes: CountdownAttributes;
  content: CountdownContent;
  /** Epoch seconds. */
  staleAt: number;
}

interface Payloads {
  widgets?: Record<WidgetFamily, WidgetTimeline>;
  watch?: WatchPayload;
  activity?: Activity | null;
}

/** What native code would have been given. The session's storage carries it to the panel. */
export const usePayloads = create<Payloads>()(
  persist(() => ({}), {
    name: 'lailo-dev.surfaces',
    storage: createJSONStorage(() => sessionStorage),
  }),
);
