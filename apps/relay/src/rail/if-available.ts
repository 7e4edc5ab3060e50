import { RelayError } from '../http/relay-error.ts';
import { PATIENCE } from '../tdx/slot.ts';
import { waitAtMost } from '../timing/wait.ts';

/** Outlasts a feed's own wait for a newer value, after which it gives the older one. */
const LONGEST_WAIT = PATIENCE * 1.25;

/** For what an answer can do without: undefined if TDX fails or is slow to give it. */
export async function ifAvailable<Value>(loading: Promise<Value>): Promise<Value | undefined> {
  let value: Value | undefined;
  try {
    await waitAtMost(
      LONGEST_WAIT,
      loading.then((loaded) => (value = loaded)),
    );
  } catch (error) {
    if (!(error instanceof RelayError)) throw error;
  }
  return value;
}
