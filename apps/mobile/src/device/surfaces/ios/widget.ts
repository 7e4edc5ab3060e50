import { ExtensionStorage } from '@bacons/apple-targets';
import pLimit from 'p-limit';
import { readBoard, stopIdsFor } from '../../../features/surfaces/read-board.ts';
import type { CoreServices } from '../../../ports/index.ts';
import type { Surface } from '../../../ports/surfaces.ts';
import { appGroup } from './app-group.ts';

/** The widget is a process of its own, so it is left the pins and where to ask for their times. */
export function createWidget({ bundle, relay }: CoreServices): Surface {
  const inTurn = pLimit(1);

  async function leavePins(): Promise<void> {
    const [board, stopIds] = await Promise.all([readBoard(bundle, 'widget'), stopIdsFor('widget')]);
    appGroup.set('board', JSON.stringify(board));
    if (stopIds.length === 0) appGroup.remove('etaUrl');
    else appGroup.set('etaUrl', `${relay.url}/eta?stop=${encodeURIComponent(stopIds.join())}`);
    ExtensionStorage.reloadWidget();
  }

  return { redraw: () => inTurn(leavePins), refresh: async () => ExtensionStorage.reloadWidget() };
}
