import { SECOND } from '@lailo/transit';
import { PATIENCE } from '../tdx/slot.ts';
import { waitAtMost } from '../timing/wait.ts';

/** With `PATIENCE`, still short of the 8 s after which the app gives up. */
const PATIENCE_WITH_NOTHING = 4 * SECOND;

/** Reads after `refreshing`. If that is slow, an older value will do. */
export async function freshest<Value>(
  refreshing: Promise<unknown>,
  read: () => Value | undefined,
): Promise<Value | undefined> {
  await waitAtMost(PATIENCE, refreshing);
  return read() ?? waitAtMost(PATIENCE_WITH_NOTHING, refreshing).then(read);
}
