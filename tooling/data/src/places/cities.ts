import type { CityCode, LatLon, Name } from '@lailo/transit';

interface CityFacts extends LatLon {
  name: Name;
  /** The Ministry of the Interior's code, which starts the code of each of its towns. */
  countyCode: string;
}

function city(zh: string, en: string, countyCode: string, lat: number, lon: number): CityFacts {
  return { name: { zh, en }, countyCode, lat, lon };
}

/** Each centre is the main station or bus terminal, where a visitor would start. */
export const CITIES: Record<CityCode, CityFacts> = {
  Taipei: city('臺北市', 'Taipei', '63000', 25.0468, 121.5171),
  NewTaipei: city('新北市', 'New Taipei', '65000', 25.0141, 121.4638),
  Keelung: city('基隆市', 'Keelung', '10017', 25.1317, 121.7395),
  Taoyuan: city('桃園市', 'Taoyuan', '68000', 24.9899, 121.3133),
  Hsinchu: city('新竹市', 'Hsinchu City', '10018', 24.8018, 120.9715),
  HsinchuCounty: city('新竹縣', 'Hsinchu County', '10004', 24.8391, 121.0095),
  MiaoliCounty: city('苗栗縣', 'Miaoli County', '10005', 24.57, 120.8224),
  Taichung: city('臺中市', 'Taichung', '66000', 24.1374, 120.6858),
  ChanghuaCounty: city('彰化縣', 'Changhua County', '10007', 24.0815, 120.5387),
  NantouCounty: city('南投縣', 'Nantou County', '10008', 23.9056, 120.6891),
  YunlinCounty: city('雲林縣', 'Yunlin County', '10009', 23.7118, 120.5411),
  Chiayi: city('嘉義市', 'Chiayi City', '10020', 23.4791, 120.4412),
  ChiayiCounty: city('嘉義縣', 'Chiayi County', '10010', 23.4592, 120.3234),
  Tainan: city('臺南市', 'Tainan', '67000', 22.9971, 120.2123),
  Kaohsiung: city('高雄市', 'Kaohsiung', '64000', 22.6386, 120.3024),
  PingtungCounty: city('屏東縣', 'Pingtung County', '10013', 22.6692, 120.4862),
  YilanCounty: city('宜蘭縣', 'Yilan County', '10002', 24.7545, 121.758),
  HualienCounty: city('花蓮縣', 'Hualien County', '10015', 23.9929, 121.6018),
  TaitungCounty: city('臺東縣', 'Taitung County', '10014', 22.7524, 121.1472),
  PenghuCounty: city('澎湖縣', 'Penghu County', '10016', 23.5679, 119.5666),
  KinmenCounty: city('金門縣', 'Kinmen County', '09020', 24.4337, 118.3198),
  LienchiangCounty: city('連江縣', 'Lienchiang County', '09007', 26.1565, 119.9513),
};
