import { MINUTE, SECOND, type Clock, type Instant } from '@lailo/transit';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

const time = createStore<Instant>(() => 0);

/** One timer drives every countdown on screen. Returns how to stop it. */
export function startTicking(clock: Clock): () => void {
  const tick = (): void => time.setState(clock.now());
  tick();
  const timer = setInterval(tick, SECOND);
  return () => clearInterval(timer);
}

/** Something that depends on the time. Redraws only when it changes, compared one level deep. */
export function useClock<Value>(read: (now: Instant) => Value): Value {
  return useStore(time, useShallow(read));
}

/** The start of the present minute. */
export function useMinute(): Instant {
  return useClock((now) => now - (now % MINUTE));
}
