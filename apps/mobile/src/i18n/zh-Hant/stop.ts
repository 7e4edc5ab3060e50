export const stop = {
  title: '站牌',
  gone: '找不到這個站牌，可能已經遷移或裁撤。',
  routes_one: '{{count}} 條路線',
  routes_other: '{{count}} 條路線',
  away: '相距 {{distance}}',
};
