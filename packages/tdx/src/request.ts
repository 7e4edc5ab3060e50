import type { Region } from '@lailo/transit';

export const TDX_BASE_URL = 'https://tdx.transportdata.tw/api/basic';
export const TDX_TOKEN_URL =
  'https://tdx.transportdata.tw/auth/realms/TDXConnect/protocol/openid-connect/token';

/** TDX documents no limit, and longer filters are known to fail. */
export const MAX_FILTER_VALUES = 25;

export interface TdxRequest {
  /** From the version on: `/v2/Bus/Route/City/Taipei`. */
  path: string;
  select?: readonly string[] | undefined;
  filter?: string | undefined;
}

/** A template tag that keeps each value within one segment of the path. */
export function tdxPath(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}

export function busPath(resource: string, region: Region): string {
  return `/v2/Bus/${resource}/${region === 'InterCity' ? region : `City/${region}`}`;
}

/** A `$filter` for rows whose `field` is one of `values`. */
export function oneOf(field: string, values: readonly string[]): string {
  return values.map((value) => `${field} eq '${value.replaceAll("'", "''")}'`).join(' or ');
}

export function urlOf(baseUrl: string, { path, select, filter }: TdxRequest): string {
  const query = Object.entries({ $select: select?.join(), $filter: filter, $format: 'JSON' })
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');
  return `${baseUrl.replace(/\/$/, '')}${path}?${query}`;
}
