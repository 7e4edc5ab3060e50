import type { Route } from '@lailo/transit';
import type { Words } from '../../i18n/useWords.ts';
import { splitRouteNumber } from '../../kit/route-number.ts';

const NAMED_ROUTES = 4;

/** 11、21、25、241 等 27 條路線 */
export function wordRoutes({ t, say, listed }: Words, all: readonly Route[]): string {
  const numbers = [...new Set(all.map(({ name }) => splitRouteNumber(say(name))[0]))];
  const routes = listed(numbers.slice(0, NAMED_ROUTES));
  const total = new Set(all.map(({ id }) => id)).size;
  return numbers.length > NAMED_ROUTES ? t('places.moreRoutes', { routes, total }) : routes;
}
