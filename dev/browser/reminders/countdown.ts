import type {
  CountdownCard,
  CountdownChange,
  CountdownService,
} from '@lailo/mobile/src/ports/countdown.ts';
import { create, createStore } from 'zustand';

/** What the pretend phone's lock screen shows, for the panel's preview. */
export const useLockScreen = create<{ card: CountdownCard | null }>(() => ({ card: null }));

const changes = createStore<CountdownChange | null>(() => null);

export function dismissCard({ id }: CountdownCard): void {
  changes.setState({ type: 'dismissed', id });
}

export const countdown: CountdownService = {
  start: async (card) => useLockScreen.setState({ card }),
  update: async (card) => useLockScreen.setState({ card }),
  end: async () => useLockScreen.setState({ card: null }),
  async running() {
    const { card } = useLockScreen.getState();
    return card ? [card.id] : [];
  },
  watch: (listener) => changes.subscribe((change) => change && listener(change)),
};
