/** Trains at even intervals. Each has a return working with the next number. */
export interface Service {
  /** The first train's number, and what each later one adds. */
  numbers: [first: number, step: number];
  /** At Taipei, or else at the first station. A return working sets out at the same time. */
  leaves: [first: string, last: string, everyMinutes: number];
  /** Without it, the train calls everywhere. */
  calls?: string;
}

export const TRA_TYPES = {
  taroko: ['1', '太魯閣(太魯閣)'],
  puyuma: ['2', '普悠瑪(普悠瑪)'],
  tzeChiang: ['3', '自強(推拉式自強號且無自行車車廂)'],
  chuKuang: ['4', '莒光(無身障座位)'],
  local: ['6', '區間'],
  tour: ['7', '普快(專開列車)'],
  fastLocal: ['10', '區間快'],
  emu3000: ['11', '自強(3000)(EMU3000 型電車)'],
} as const;

export interface TraService extends Service {
  type: keyof typeof TRA_TYPES;
  /** Its ends, and the stations between that settle which lines it takes. */
  via: string;
  minutesPerKm: number;
  has?: ('Bike' | 'WheelChair' | 'BreastFeed' | 'Dining')[];
  note?: string;
}

const SEATS_ONLY = '全車對號入座，不發售無座票。';

// prettier-ignore
export const TRA_SERVICES: TraService[] = [
  {
    type: 'emu3000', numbers: [111, 20], leaves: ['08:23', '17:23', 180], minutesPerKm: 0.668,
    via: '七堵 屏東', calls: '七堵 松山 臺北 板橋 桃園 新竹 臺中 彰化 嘉義 臺南 新左營 高雄 屏東',
    has: ['WheelChair', 'BreastFeed'], note: SEATS_ONLY,
  },
  {
    type: 'puyuma', numbers: [117, 10], leaves: ['10:00', '18:10', 490], minutesPerKm: 0.601,
    via: '松山 高雄', calls: '松山 臺北 板橋 桃園 臺中 嘉義 臺南 高雄',
    has: ['WheelChair', 'BreastFeed'], note: SEATS_ONLY,
  },
  {
    type: 'tzeChiang', numbers: [105, 8], leaves: ['07:30', '19:30', 90], minutesPerKm: 0.832,
    via: '七堵 高雄', has: ['WheelChair', 'BreastFeed'],
    calls: '七堵 汐止 松山 臺北 板橋 桃園 中壢 新竹 竹南 苗栗 豐原 臺中 彰化 員林 斗六 嘉義 新營 臺南 新左營 高雄',
  },
  {
    type: 'chuKuang', numbers: [511, 10], leaves: ['09:18', '15:18', 360], minutesPerKm: 1.118,
    via: '七堵 屏東 潮州',
    calls: '七堵 松山 臺北 板橋 樹林 桃園 中壢 新竹 竹南 苗栗 豐原 臺中 彰化 員林 斗六 嘉義 新營 臺南 岡山 高雄 鳳山 屏東 潮州',
  },
  {
    type: 'emu3000', numbers: [401, 10], leaves: ['06:40', '15:40', 180], minutesPerKm: 0.72,
    via: '樹林 八堵 臺東 屏東 新左營', has: ['WheelChair', 'BreastFeed'], note: SEATS_ONLY,
    calls: '樹林 板橋 臺北 松山 宜蘭 羅東 花蓮 玉里 池上 臺東 知本 枋寮 潮州 屏東 高雄 新左營',
  },
  {
    type: 'taroko', numbers: [201, 6], leaves: ['07:20', '21:20', 120], minutesPerKm: 0.7,
    via: '樹林 八堵 花蓮', calls: '樹林 板橋 臺北 松山 瑞芳 礁溪 宜蘭 羅東 新城 花蓮',
    has: ['WheelChair'], note: SEATS_ONLY,
  },
  { type: 'fastLocal', numbers: [2003, 2], leaves: ['05:37', '22:07', 90], minutesPerKm: 1.063, via: '南港 彰化', has: ['Bike', 'WheelChair'] },
  { type: 'local', numbers: [1101, 2], leaves: ['05:56', '24:26', 30], minutesPerKm: 1.3, via: '基隆 新竹', has: ['Bike'] },
  { type: 'local', numbers: [2501, 2], leaves: ['05:50', '21:50', 60], minutesPerKm: 1.2, via: '新竹 竹南 大甲 彰化', has: ['Bike'] },
  { type: 'local', numbers: [2101, 2], leaves: ['05:35', '22:15', 40], minutesPerKm: 1.25, via: '苗栗 嘉義' },
  { type: 'local', numbers: [3101, 2], leaves: ['05:20', '22:00', 40], minutesPerKm: 1.25, via: '嘉義 屏東 潮州', has: ['Bike'] },
  { type: 'local', numbers: [4101, 2], leaves: ['06:05', '22:05', 60], minutesPerKm: 1.35, via: '樹林 八堵 羅東', has: ['Bike'] },
  { type: 'local', numbers: [4701, 2], leaves: ['06:02', '21:02', 60], minutesPerKm: 2.4, via: '瑞芳 三貂嶺 菁桐' },
  { type: 'tour', numbers: [5897, 2], leaves: ['10:25', '10:25', 60], minutesPerKm: 1.9, via: '枋寮 臺東', has: ['Dining'] },
];

/** Every day, for the track work that the sample's alert announces. */
export const CANCELLED_TRAINS = ['4715', '4718'];

// prettier-ignore
export const THSR_SERVICES: Service[] = [
  { numbers: [103, 4], leaves: ['07:31', '21:31', 60], calls: '南港 台北 板橋 台中 左營' },
  { numbers: [603, 4], leaves: ['06:46', '21:46', 60], calls: '南港 台北 板橋 桃園 新竹 台中 嘉義 台南 左營' },
  { numbers: [803, 4], leaves: ['06:11', '21:11', 60] },
];
