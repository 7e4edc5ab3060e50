import { foldText } from '@lailo/transit';

const ROUTE_NUMBER =
  /^([紅藍綠棕橘黃小]|市民|內科|跳蛙|red|blue|green|brown|orange|yellow|[a-z]{0,2})\d{1,4}(-\d)?[a-z副區延繞]?$/;

/** 307, 藍1 or 1571A, which are no address. */
export function isRouteNumber(text: string): boolean {
  return ROUTE_NUMBER.test(foldText(text));
}
