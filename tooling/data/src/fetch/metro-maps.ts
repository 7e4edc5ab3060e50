import { METRO_MAPS_FOLDER } from '../snapshot/layout.ts';
import { getFromWeb, type Download } from './download.ts';

/** The operators' own maps, by file name. New Taipei's lines are drawn on Taipei's. */
export const METRO_MAP_URLS = {
  'taipei.png': 'https://web.metro.taipei/pages/assets/images/routemap2023n.png',
  'taoyuan.png': 'https://www.tymetro.com.tw/tymetro-new/tw/_images/travel-guide/road_02-1_big.png',
  'taichung.jpg': 'https://www.tmrt.com.tw/static/img/metro-life/map/map.jpg',
  'kaohsiung.jpg': 'https://www.krtc.com.tw/Content/userfiles/images/guide-map.jpg',
};

export function metroMapDownloads(urls: Record<string, string>): Download[] {
  return Object.entries(urls).map(([name, url]) => ({
    file: `${METRO_MAPS_FOLDER}/${name}`,
    async get() {
      const response = await getFromWeb(url);
      // A map that has moved often redirects to the operator's home page.
      if (!response.headers.get('content-type')?.startsWith('image/')) {
        throw new Error(`${url} is no longer an image.`);
      }
      const image = Buffer.from(await response.arrayBuffer());
      return image.length > 0 ? image : null;
    },
  }));
}
