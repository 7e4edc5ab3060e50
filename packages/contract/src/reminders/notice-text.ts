import type { Name } from '@lailo/transit';

/**
 * Every line of a notification, by its APNs `loc-key`. Installed apps hold these keys, so one is
 * never renamed or removed.
 */
export const NOTICE_TEXT = {
  BOARD_MINUTES: { zh: '{route} 再 {count} 分鐘到站', en: '{route} arrives in {count} min' },
  BOARD_NOW: { zh: '{route} 來囉，進站中', en: '{route} is arriving' },
  LAST_BUS_MINUTES: {
    zh: '末班車 {route} 再 {count} 分鐘到站',
    en: 'Last bus: {route} arrives in {count} min',
  },
  LAST_BUS_NOW: { zh: '末班車 {route} 來囉，進站中', en: 'Last bus: {route} is arriving' },
  BOARD_LIVE: { zh: '請到「{stop}」準備上車。', en: 'Be ready to board at {stop}.' },
  BOARD_SCHEDULED: {
    zh: '請到「{stop}」準備上車。目前沒有即時動態，時間依時刻表。',
    en: 'Be ready to board at {stop}. This is the timetable, not a live estimate.',
  },
  BOARD_LOST: {
    zh: '請到「{stop}」準備上車。即時動態已中斷，時間依最後一次預估。',
    en: 'Be ready to board at {stop}. Live data was lost, so this is the last estimate.',
  },

  FERRY_MINUTES: { zh: '{route} 約 {count} 分鐘後開船', en: '{route} sails in about {count} min' },
  FERRY_NOW: { zh: '{route} 即將開船', en: '{route} is about to sail' },
  FERRY_ESTIMATED: {
    zh: '請到「{stop}」準備上船。時間為預估，船班會隨季節與天候調整。',
    en: 'Be ready to board at {stop}. This is an estimate: sailings change with the season and the weather.',
  },

  ALIGHT_STOPS: { zh: '再 {count} 站到「{stop}」', en: '{count} stops to {stop}' },
  ALIGHT_NEXT: { zh: '下一站就是「{stop}」', en: '{stop} is the next stop' },
  ALIGHT_MINUTES: { zh: '約 {count} 分鐘後到「{stop}」', en: 'About {count} min to {stop}' },
  ALIGHT_NOW: { zh: '即將抵達「{stop}」', en: 'Arriving at {stop}' },
  ALIGHT_PASSED: { zh: '已經過了「{stop}」', en: 'The bus has passed {stop}' },
  ALIGHT_LIVE: { zh: '搭乘 {route} 的你，請準備下車。', en: 'Get ready to get off {route}.' },
  ALIGHT_SCHEDULED: {
    zh: '搭乘 {route} 的你，請準備下車。目前沒有即時動態，時間依時刻表。',
    en: 'Get ready to get off {route}. This is the timetable, not a live estimate.',
  },
  ALIGHT_LOST: {
    zh: '搭乘 {route} 的你，請準備下車。即時動態已中斷，時間依最後一次預估。',
    en: 'Get ready to get off {route}. Live data was lost, so this is the last estimate.',
  },

  ENDED: { zh: '{route} 的提醒已結束', en: 'Your reminder for {route} has ended' },
  ENDED_SKIPPED: { zh: '「{stop}」目前交管不停靠。', en: 'Buses are now skipping {stop}.' },
  ENDED_TURNED: {
    zh: '這輛車已折返或改跑其他班次，請確認是否還會到「{stop}」。',
    en: 'The bus has turned round or started another trip. Check that it still goes to {stop}.',
  },
  ENDED_OFF_DUTY: {
    zh: '這輛車已結束勤務，請確認是否還會到「{stop}」。',
    en: 'The bus has gone off duty. Check that it still goes to {stop}.',
  },
} as const satisfies Record<string, Name>;

export type NoticeKey = keyof typeof NOTICE_TEXT;
