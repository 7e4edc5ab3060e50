export const surfaces = {
  updated: '{{time}} 更新',
  noTimes: '尚無即時資訊',
  stopGone: '站牌或路線已異動',
  // Shorter than the app's own, to fit a small widget and a watch.
  readings: {
    departed: '已離站',
    notDeparted: '未發車',
    skipped: '不停靠',
    ended: '末班已過',
    dayOff: '今日停駛',
    noService: '未營運',
    scheduled: '表定',
    estimated: '預估',
    lastBus: '末班',
  },
  countdown: {
    getOff: '在這站下車',
    arrived: '已到站',
    arrived_ferry: '已到開船時間',
    stopped: '已結束',
    stale: '暫時收不到更新',
  },
  // Native code needs these before the app has run, so prebuild copies them into its resources.
  system: {
    widgetName: '釘選的站牌',
    widgetSummary: '不用打開 App，就知道下一班車幾點到。',
    noPins: '在站牌頁按下圖釘，到站時間就會顯示在這裡',
    favourites: '最愛',
    noFavourites: '在 iPhone 上把站牌或路線加入最愛，就會顯示在這裡',
    refresh: '重新整理',
    outOfReach: '連不上 iPhone，請把它帶在身邊',
  },
};
