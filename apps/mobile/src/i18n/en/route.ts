import type { route as zhHant } from '../zh-Hant/route.ts';

export const route: typeof zhHant = {
  title: 'Route',
  gone: 'This route can’t be found. It may have ended or been renumbered.',
  noStops: 'The operator hasn’t published this route’s stops.',
  showMap: 'Show map',
  showList: 'Show stops',
  map: 'Route map',
  timetable: 'Timetable',
  operators: '{{first}} and {{others}} other operators',
  reverse: 'Switch direction, to {{place}}',
  variants: 'Choose a variant',
  variantCount: '{{total}} variants',
  via: 'via {{stops}}',
  stopCount: '{{total}} stops',
  notToday: 'No trips today',
  nextIs: 'next is {{variant}}',
  busApproaching: 'bus {{plate}} is heading for this stop',
  alerts: 'Service alerts',
  readAlerts: 'Details',
  openNotice: 'Read the full notice',
};
