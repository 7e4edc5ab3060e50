import { WatchLink } from '../../../../modules/surfaces/watch-link.ts';
import { createFedSurface } from '../../../features/surfaces/fed-surface.ts';
import { watchPayload } from '../../../features/surfaces/watch-payload.ts';
import type { CoreServices } from '../../../ports/index.ts';
import type { SurfaceServices } from '../../../ports/surfaces.ts';
import { shareNoticeWords } from './notices.ts';
import { createWidget } from './widget.ts';

export function createSurfaces(core: CoreServices): SurfaceServices {
  return {
    widget: createWidget(core),
    watch: createFedSurface(core, 'watch', (board, arrivals, now) =>
      WatchLink.send(JSON.stringify(watchPayload(board, arrivals, now))),
    ),
  };
}

export function serve({ watch }: SurfaceServices): void {
  const answer = (): Promise<void> => WatchLink.answer();
  WatchLink.addListener('onAsk', () => void watch?.refresh().then(answer, answer));
  // Only now, or the question that woke the app would come before anything listens.
  void WatchLink.connect();
  void shareNoticeWords();
}
