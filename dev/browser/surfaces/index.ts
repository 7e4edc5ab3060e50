import { COUNTDOWN_FRESH_SECONDS } from '@lailo/contract/reminders';
import { watchPayloadSchema, widgetTimelineSchema } from '@lailo/contract/surfaces';
import { activityAttributes } from '@lailo/mobile/src/features/surfaces/activity-attributes.ts';
import { createFedSurface } from '@lailo/mobile/src/features/surfaces/fed-surface.ts';
import { epochSeconds } from '@lailo/transit';
import { widgetTimeline } from '@lailo/mobile/src/features/surfaces/frames/widget-timeline.ts';
import { watchPayload } from '@lailo/mobile/src/features/surfaces/watch-payload.ts';
import type { CoreServices } from '@lailo/mobile/src/ports/index.ts';
import type { SurfaceServices } from '@lailo/mobile/src/ports/surfaces.ts';
import { shallow } from 'zustand/shallow';
import { dismissCard, useLockScreen } from '../reminders/countdown.ts';
import { usePayloads, WIDGET_SIZES, type WidgetFamily } from './payloads.ts';

declare global {
  interface Window {
    /** What the system and the rider do outside the app. */
    surfaces?: { refreshWidget(): Promise<void>; refreshWatch(): Promise<void>; dismiss(): void };
  }
}

function followLockScreen({ clock }: CoreServices): void {
  useLockScreen.subscribe(({ card }, { card: before }) => {
    if (card?.id === before?.id && shallow(card?.content, before?.content)) return;
    const staleAt = epochSeconds(clock.now()) + COUNTDOWN_FRESH_SECONDS;
    usePayloads.setState({
      activity: card && { attributes: activityAttributes(card), content: card.content, staleAt },
    });
  });
  usePayloads.setState({ activity: null });
}

function dismiss(): void {
  const { card } = useLockScreen.getState();
  if (card) dismissCard(card);
}

export function createBrowserSurfaceServices(core: CoreServices): SurfaceServices {
  const widget = createFedSurface(core, 'widget', (board, arrivals, now) => {
    const plan = (family: WidgetFamily) =>
      widgetTimelineSchema.parse(
        widgetTimeline(board, arrivals?.etas, WIDGET_SIZES[family], arrivals?.fetchedAt ?? now),
      );
    usePayloads.setState({
      widgets: { small: plan('small'), medium: plan('medium'), large: plan('large') },
    });
  });
  const watch = createFedSurface(core, 'watch', (board, arrivals, now) => {
    usePayloads.setState({ watch: watchPayloadSchema.parse(watchPayload(board, arrivals, now)) });
  });

  followLockScreen(core);
  window.surfaces = { refreshWidget: widget.refresh, refreshWatch: watch.refresh, dismiss };
  return { widget, watch };
}
