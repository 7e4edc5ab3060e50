export const onboarding = {
  progress: '第 {{step}} 步，共 {{total}} 步',
  skip: '先不要',
  welcome: {
    title: '全臺灣的車，一個 App',
    body: '公車、客運、捷運、台鐵、高鐵和公共自行車，什麼時候來，一看就知道。',
    note: '不用帳號，沒有廣告，不追蹤。',
    action: '開始使用',
  },
  location: {
    title: '一打開就是附近的站牌',
    body: '允許使用位置，來囉就能列出你身邊的站牌，和正要進站的車。',
    note: '位置只留在手機上，不會上傳。',
    action: '允許使用位置',
  },
  notifications: {
    title: '手機收起來，車到了叫你',
    body: '公車快到站、你快要下車，或來的是末班車，來囉都會通知你。',
    note: '只有你設定的提醒才會通知。',
    action: '允許通知',
  },
};
