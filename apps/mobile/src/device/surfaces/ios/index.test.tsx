import { ExtensionStorage } from '@bacons/apple-targets';
import { beforeEach, expect, it, jest } from '@jest/globals';
import { watchPayloadSchema } from '@lailo/contract/surfaces';
import { addFavourite, pinFavourite } from '@lailo/transit/favourites';
import { WatchLink } from '../../../../modules/surfaces/watch-link.ts';
import { useFavourites } from '../../../features/favourites/store.ts';
import { timeline } from '../../../features/surfaces/frames/widget-script.ts';
import { setPreferences } from '../../../storage/preferences.ts';
import { createRider } from '../../../testing/rider.ts';
import { createSurfaces, serve } from './index.ts';
import { shareNoticeWords } from './notices.ts';

jest.mock('expo-application', () => ({ applicationId: 'tw.lailo.app' }));

const appGroup = new Map();
jest.spyOn(ExtensionStorage, 'reloadWidget');
jest.spyOn(ExtensionStorage.prototype, 'remove').mockImplementation((key) => appGroup.delete(key));
jest
  .spyOn(ExtensionStorage.prototype, 'set')
  .mockImplementation((...entry) => appGroup.set(...entry));

let rider, surfaces;

const onWatch = () => watchPayloadSchema.parse(JSON.parse(WatchLink.send.mock.lastCall[0])).frames;
const onWidget = (etas) =>
  JSON.parse(
    timeline(appGroup.get('board'), JSON.stringify(etas), 338, 354, rider.core.clock.now()),
  ).frames[0];

beforeEach(async () => {
  jest.clearAllMocks();
  rider = await createRider();
  surfaces = createSurfaces(rider.core);
});

it('leaves the widget all that it needs to fetch and word its own times', async () => {
  rider.edit(pinFavourite);
  await surfaces.widget.redraw();

  expect(ExtensionStorage.prototype.set.mock.contexts[0].appGroup).toBe('group.tw.lailo.app');
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalled();
  expect(appGroup.get('etaUrl')).toBe(`https://relay.test/eta?stop=${rider.stop.id}`);
  const [[stop]] = onWidget(await rider.core.relay.call()).lines;
  expect(stop).toMatchObject({ name: '臺北車站(忠孝)', url: `lailo://stop/${rider.stop.id}` });
  expect(stop.rows[0]).toMatchObject({ badge: { text: '307' }, time: { text: '08:05' } });
});

it('follows the rider’s order, and says when a pinned stop has gone', async () => {
  rider.edit(pinFavourite);
  rider.edit(pinFavourite, { ...rider.stop, id: 'CLOSED' });
  useFavourites.setState(({ items }) => ({ items: [...items].reverse() }));
  await surfaces.widget.redraw();
  expect(
    onWidget([])
      .lines.flat()
      .map(({ notice }) => notice),
  ).toEqual(['站牌或路線已異動', undefined]);
});

it('keeps a favourite that isn’t pinned off the widget', async () => {
  rider.edit(addFavourite);
  await surfaces.widget.redraw();
  expect(appGroup.has('etaUrl')).toBe(false);
  expect(onWidget([]).notice).toContain('圖釘');
});

it('leaves the words for pushed reminders, in whichever language is chosen', async () => {
  await shareNoticeWords();
  setPreferences({ language: 'en' });
  expect(appGroup.get('BOARD_MINUTES')).toBe('{2} arrives in {3} min');
  setPreferences({ language: 'zh-Hant' });
  expect(appGroup.get('BOARD_MINUTES')).toBe('{0} 再 {1} 分鐘到站');
});

it('answers the watch with minutes, and with clock times for when they have aged', async () => {
  rider.edit(addFavourite);
  serve(surfaces);
  const answered = new Promise((resolve) => WatchLink.answer.mockImplementationOnce(resolve));
  await WatchLink.emit('onAsk');
  await answered;

  const [fresh, aged] = onWatch();
  expect(fresh.stops[0].rows[0].time).toMatchObject({ text: '5 分', ink: 'brand' });
  expect(aged.stops[0].rows[0].time).toMatchObject({ text: '08:05', ink: 'muted' });
  expect(aged.from - fresh.from).toBe(90);
});

it('gives the watch the last times as stale when the relay can’t be reached', async () => {
  const { clock, relay } = rider.core;
  rider.edit(addFavourite);
  await surfaces.watch.refresh();
  relay.call.mockRejectedValue(new TypeError('Network request failed'));
  clock.now.mockReturnValue(clock.now() + 120_000);
  await surfaces.watch.refresh();
  expect(onWatch()).toMatchObject([{ stale: true, footer: '08:00 更新' }]);
});
