export { areaOf, spokenCityName } from './areas.ts';
export type { TermField } from './ranking.ts';
export { isRouteNumber } from './route-number.ts';
export { ROUTE_WORDS, routeWords } from './route-words.ts';
export * from './search.ts';
export { packTerms } from './term-list.ts';
export type { SearchGroup } from './terms.ts';
