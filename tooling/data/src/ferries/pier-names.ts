import type { Name } from '@lailo/transit';

export const PIER_WORDS = ['輪渡站', '渡輪站', '渡船頭', '碼頭'];

/** 鼓山, of 鼓山輪渡站. */
export function placeOfPier({ zh, en }: Name): Name {
  return {
    zh: zh.replace(new RegExp(PIER_WORDS.join('|')), ''),
    en: en.replace(' Ferry Pier', ''),
  };
}
