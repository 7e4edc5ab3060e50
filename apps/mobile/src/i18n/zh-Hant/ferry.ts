export const ferry = {
  board: '上船',
  crossing: '航程約 {{duration}}',
  every: '約 {{minutes}} 分一班',
  notStarted: '尚未開航',
  ended: '末班船已過',
  weather: '船班會隨季節與天候調整。',
  note: '以上是平時的船班，沒有即時動態。船班會隨季節與天候調整，請以碼頭公告為準。',
};
