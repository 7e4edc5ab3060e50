export const settings = {
  display: '顯示',
  language: '語言',
  appearance: '外觀',
  system: '跟隨系統',
  light: '淺色',
  dark: '深色',
  showBikes: '在地圖上顯示公共自行車',
  yourData: '你的資料',
  transitData: '交通資料',
  dataVersion: '路線資料版本',
  dataUpdates: '隨 App 一起更新',
  version: '版本 {{version}}',
  privacy: {
    title: '隱私',
    caption: '哪些資料會離開你的手機',
    location: { title: '你的位置', body: '只用來在手機上找出附近的站牌，座標不會上傳。' },
    arrivals: {
      title: '到站時間',
      body: '來囉的伺服器會收到你正在看的路線、站牌或車站，查單車時只有縣市。伺服器不記錄查詢內容和你的網路位址。',
    },
    search: {
      title: '地址搜尋與路線規劃',
      body: '搜尋時只送出你輸入的文字。規劃時只送出離起訖點最近的站牌和出發時間。',
    },
    reminders: {
      title: '提醒與倒數',
      body: '伺服器暫存匿名的推播代碼、路線、站牌和追蹤的車輛，提醒結束就刪除，只把隨機編號和結果留一天。',
    },
    favourites: {
      title: '最愛與常用地點',
      body: '存在這支手機。開啟同步後，另存一份在你自己的 iCloud 或 Google Drive，我們看不到。',
    },
    map: { title: '地圖', body: '畫面範圍內的底圖向 Mapbox 下載，它的使用統計已經關閉。' },
  },
  credits: {
    title: '資料來源',
    required: '資料介接「交通部TDX平臺」',
    licence: '政府資料開放授權條款－第1版',
    transit: {
      title: '路線、時刻與即時動態',
      body: '交通部 TDX 運輸資料流通服務平臺，由各縣市政府、公路局與營運業者提供。',
    },
    places: {
      title: '地址、地標與假日',
      body: '各縣市政府、內政部、教育部、衛生福利部、交通部觀光署、中華郵政與行政院人事行政總處的開放資料。',
    },
    maps: {
      title: '地圖',
      body: '底圖 © Mapbox © OpenStreetMap。官方捷運路網圖的著作權屬於各捷運公司。',
    },
  },
};
