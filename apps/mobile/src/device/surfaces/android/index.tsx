import { MINUTE } from '@lailo/transit';
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { WidgetSchedule } from '../../../../modules/surfaces/widget-schedule.ts';
import { createFedSurface } from '../../../features/surfaces/fed-surface.ts';
import { WIDGET_REFRESH, widgetFrame } from '../../../features/surfaces/frames/widget-frame.ts';
import type { CoreServices } from '../../../ports/index.ts';
import type { SurfaceServices } from '../../../ports/surfaces.ts';
import { darkPalette, lightPalette } from '../../../theme/palette.ts';
import { ANDROID_WIDGET } from '../names.ts';
import { PinnedStops } from './PinnedStops.tsx';

const isPlaced = async (): Promise<boolean> => (await getWidgetInfo(ANDROID_WIDGET)).length > 0;

export function createSurfaces(core: CoreServices): SurfaceServices {
  const { redraw, refresh } = createFedSurface(core, 'widget', (board, arrivals, now) =>
    requestWidgetUpdate({
      widgetName: ANDROID_WIDGET,
      renderWidget(size) {
        const frame = widgetFrame(board, arrivals, size, now);
        return {
          light: <PinnedStops frame={frame} palette={lightPalette} />,
          dark: <PinnedStops frame={frame} palette={darkPalette} />,
        };
      },
    }),
  );
  return {
    widget: {
      redraw,
      async refresh() {
        if (await isPlaced()) await refresh();
      },
    },
  };
}

export function serve({ widget }: SurfaceServices): void {
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (!(await isPlaced())) return WidgetSchedule.stop(ANDROID_WIDGET);
    await WidgetSchedule.start(ANDROID_WIDGET, WIDGET_REFRESH / MINUTE);
    if (widgetAction === 'WIDGET_ADDED' || widgetAction === 'WIDGET_RESIZED') await widget.redraw();
    await widget.refresh();
  });
}
