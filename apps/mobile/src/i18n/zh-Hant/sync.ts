export const sync = {
  title: '雲端同步',
  off: '透過你的 {{provider}} 同步最愛與常用地點',
  waiting: '登入 {{provider}} 後就會同步',
  last: '上次同步：{{date}} {{time}}',
  today: '今天',
  notConnected: '沒有連上 {{provider}}，資料仍留在這支手機',
};
