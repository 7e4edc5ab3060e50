import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { calendarWith } from '../testing/calendar.ts';
import { parseBoundaries } from '../places/boundaries.ts';
import { townTopology } from '../testing/topology.ts';
import { boundariesDownload } from './boundaries.ts';
import { calendarDownload } from './calendar.ts';
import { metroMapDownloads } from './metro-maps.ts';

async function serve(pagesAt) {
  const server = createServer(({ url }, response) => {
    const page = pagesAt(origin)[url];
    const type = Buffer.isBuffer(page) ? 'image/png' : 'text/html';
    response.writeHead(page === undefined ? 404 : 200, { 'content-type': type }).end(page);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${server.address().port}`;
  return origin;
}

test("a year's calendar is its last reissue, and never the one for Google Calendar", async () => {
  const reissue = calendarWith('20270101,五,2,開國紀念日');
  const titles = {
    '/moved': '115年中華民國政府行政機關辦公日曆表',
    '/first': '116年中華民國政府行政機關辦公日曆表',
    '/reissue': '116年中華民國政府行政機關辦公日曆表(1151020更新)',
    '/google': '116年中華民國政府行政機關辦公日曆表_Google行事曆專用',
  };
  const url = await serve((origin) => {
    const distribution = Object.entries(titles).map(([path, resourceDescription]) => ({
      resourceDescription,
      resourceDownloadUrl: origin + path,
    }));
    return {
      '/': JSON.stringify({ result: { distribution } }),
      '/reissue': `\ufeff${reissue}`,
      '/moved': '<html>',
    };
  });
  expect(await calendarDownload(url, 2027).get()).toBe(reissue);
  expect(await calendarDownload(url, 2028).get()).toBeNull();
  await expect(calendarDownload(url, 2026).get()).rejects.toThrow();
});

test('boundaries are saved in the form that the builder reads', async () => {
  const town = {
    TOWNCODE: '09020010',
    TOWNNAME: '金城鎮',
    TOWNENG: 'Jincheng',
    COUNTYCODE: '09020',
  };
  const url = await serve(() => ({ '/': JSON.stringify(townTopology(town)) }));
  expect(parseBoundaries(await boundariesDownload(url).get()).features).toMatchObject([
    { properties: { id: 9020010, city: 'KinmenCounty', name: { zh: '金城鎮', en: 'Jincheng' } } },
  ]);
});

test('a map that has gone, or turned into a web page, is not saved', async () => {
  const image = Buffer.from([0x89, 0x50, 0x4e, 0x47]);
  const url = await serve(() => ({ '/map': image, '/home': '<html>' }));
  const [map, home, gone] = metroMapDownloads({
    a: `${url}/map`,
    b: `${url}/home`,
    c: `${url}/gone`,
  });
  expect(await map.get()).toEqual(image);
  await expect(home.get()).rejects.toThrow('no longer an image');
  await expect(gone.get()).rejects.toThrow('answered 404');
});
