export const search = {
  field: '搜尋路線、站牌、車站或地址',
  groups: { routes: '路線', stops: '站牌', stations: '車站' },
  more: { routes: '更多路線', stops: '更多站牌', stations: '更多車站' },
  circular: '{{place}} 循環',
  invitation: '輸入路線號碼或站名，全台公車、客運、捷運與火車都找得到，離線也能查。',
  nothingFound: '找不到「{{text}}」的路線、站牌或車站，試試少打幾個字。',
  startOver: '重新輸入',
  recent: '最近搜尋',
  clearRecent: '清除紀錄',
  recentCleared: '已清除搜尋紀錄',
  keypad: {
    name: '路線鍵盤',
    keyboard: '文字鍵盤',
    more: '更多',
    digits: '數字',
    backspace: '刪除一個字',
  },
};
