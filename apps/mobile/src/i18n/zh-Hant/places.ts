export const places = {
  title: '常用地點',
  saveTitle: '儲存地點',
  editTitle: '編輯地點',
  saveNamed: '將{{name}}存為常用地點',
  editNamed: '編輯{{name}}',
  custom: '自訂',
  label: '地點名稱',
  faults: { empty: '請輸入名稱', tooLong: '名稱最多 {{most}} 個字' },
  replaces: '將取代目前的「{{name}}」：{{address}}',
  delete: '刪除地點',
  saved: '已儲存「{{name}}」',
  deleted: '已刪除「{{name}}」',
};
