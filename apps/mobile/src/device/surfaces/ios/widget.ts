import { ExtensionStorage } from '@bacons/apple-targets';
import { applicationId } from 'expo-application';
import pLimit from 'p-limit';
import { readBoard, stopIdsFor } from '../../../features/surfaces/read-board.ts';
import type { CoreServices } from '../../../ports/index.ts';
import type { Surface } from '../../../ports/surfaces.ts';
import { appGroupOf } from '../names.ts';

/** The widget is a process of its own, so it is left the pins and where to ask for their times. */
export function createWidget({ bundle, relay }: CoreServices): Surface {
  const shared = new ExtensionStorage(appGroupOf(applicationId!));
  const inTurn = pLimit(1);

  async function leavePins(): Promise<void> {
    const [board, stopIds] = await Promise.all([readBoard(bundle, 'widget'), stopIdsFor('widget')]);
    shared.set('board', JSON.stringify(board));
    if (stopIds.length === 0) shared.remove('etaUrl');
    else shared.set('etaUrl', `${relay.url}/eta?stop=${encodeURIComponent(stopIds.join())}`);
    ExtensionStorage.reloadWidget();
  }

  return { redraw: () => inTurn(leavePins), refresh: async () => ExtensionStorage.reloadWidget() };
}
