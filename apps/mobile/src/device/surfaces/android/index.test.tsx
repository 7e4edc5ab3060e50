import { beforeEach, expect, it, jest } from '@jest/globals';
import { pinFavourite } from '@lailo/transit/favourites';
import { AppRegistry, NativeModules } from 'react-native';
import { WidgetSchedule } from '../../../../modules/surfaces/widget-schedule.ts';
import { useFavourites } from '../../../features/favourites/store.ts';
import { createRider } from '../../../testing/rider.ts';
import { darkPalette, lightPalette } from '../../../theme/palette.ts';
import { createSurfaceServices, serveSurfacesInBackground } from '../index.ts';

const PLACED = { widgetName: 'PinnedStops', widgetId: 1, width: 320, height: 180 };
const launcher = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
NativeModules.AndroidWidget = launcher;
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);

let rider, surfaces;

const wake = (widgetAction) =>
  AppRegistry.registerHeadlessTask.mock.lastCall[1]()({ ...PLACED, widgetAction });
const drawn = () => launcher.drawWidgetById.mock.lastCall[0];
const collect = ({ props, children = [] }, name) =>
  [props[name], ...children.flatMap((child) => collect(child, name))].filter(Boolean);

beforeEach(async () => {
  jest.clearAllMocks();
  launcher.getWidgetInfo.mockResolvedValue([PLACED]);
  rider = await createRider();
  rider.edit(pinFavourite);
  surfaces = createSurfaceServices(rider.core);
  serveSurfacesInBackground(surfaces);
});

it('fetches and draws in both themes when the system wakes it', async () => {
  await wake('WIDGET_UPDATE');
  const { light, dark } = drawn();
  expect(collect(light, 'text').join(' ')).toMatch(
    /^臺北車站\(忠孝\) .* 307 往 \S+ 08:05 .* 08:00 更新$/,
  );
  expect(collect(light, 'clickActionData')).toContainEqual({
    uri: `lailo://stop/${rider.stop.id}`,
  });
  expect(collect(light, 'accessibilityLabel').join()).toMatch(/307，往 \S+，08:05/);
  expect([light, dark].map(({ props }) => props.backgroundColor)).toEqual([
    lightPalette.card,
    darkPalette.card,
  ]);
});

it('fits four pins into a small widget, each with its own link', async () => {
  for (const id of ['X', 'Y', 'Z']) rider.edit(pinFavourite, { ...rider.stop, id });
  launcher.getWidgetInfo.mockResolvedValue([{ ...PLACED, width: 160 }]);
  await wake('WIDGET_UPDATE');
  const [stops] = drawn().light.children;
  expect(collect(stops, 'text').slice(0, 3)).toEqual(['臺北車站(忠孝)', '307', '08:05']);
  expect(collect(stops, 'clickActionData')).toHaveLength(4);
});

it('drops a deleted stop at once, even while a fetch hangs', async () => {
  const fetching = new Promise((resolve) =>
    rider.core.relay.call.mockImplementation(() => new Promise(() => resolve())),
  );
  void surfaces.widget.refresh();
  await fetching;
  useFavourites.setState({ items: [] });
  await surfaces.widget.redraw();
  expect(collect(drawn().light, 'text')).toEqual([expect.stringContaining('圖釘')]);
});

it('refreshes every 15 minutes, and asks for nothing once the last widget is removed', async () => {
  await wake('WIDGET_ADDED');
  expect(WidgetSchedule.start).toHaveBeenCalledWith('PinnedStops', 15);

  launcher.getWidgetInfo.mockResolvedValue([]);
  await wake('WIDGET_DELETED');
  await surfaces.widget.refresh();
  expect(WidgetSchedule.stop).toHaveBeenCalledWith('PinnedStops');
  expect(rider.core.relay.call).toHaveBeenCalledTimes(1);
});
