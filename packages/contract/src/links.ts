import type { Direction } from '@lailo/transit';
import { z } from 'zod';
import { directionParamSchema, idSchema } from './fields.ts';

export const LINK_SCHEME = 'lailo';

const linkSchema = z.discriminatedUnion('to', [
  z.object({
    to: z.literal('route'),
    id: idSchema,
    dir: directionParamSchema.optional().catch(undefined),
    stop: idSchema.optional().catch(undefined),
    visit: z.coerce.number().int().positive().optional().catch(undefined),
  }),
  z.object({ to: z.literal('stop'), id: idSchema }),
  z.object({
    to: z.enum(['nearby', 'search', 'plan', 'metro', 'favourites', 'coach', 'rail', 'settings']),
  }),
]);
export type Link = z.output<typeof linkSchema>;

/** `lailo://route/TPE16111?dir=0&stop=TPE15204` */
export function formatLink(link: Link): string {
  const { to, id, ...options } = { id: undefined, ...link };
  const query = Object.entries(options)
    .flatMap(([key, value]) => (value === undefined ? [] : `${key}=${encodeURIComponent(value)}`))
    .join('&');
  const path = id === undefined ? to : `${to}/${encodeURIComponent(id)}`;
  return `${LINK_SCHEME}://${path}${query && `?${query}`}`;
}

interface LinkedCall {
  routeId: string;
  direction: Direction | undefined;
  stopId: string | undefined;
  visit: number | undefined;
}

/** Opens a route at one of its calls. */
export function linkToCall(call: LinkedCall): string {
  const { routeId: id, direction: dir, stopId: stop, visit } = call;
  return formatLink({ to: 'route', id, dir, stop, visit: visit === 1 ? undefined : visit });
}

export function callOfLink({ id, dir, stop, visit }: Link & { to: 'route' }): LinkedCall {
  return { routeId: id, direction: dir, stopId: stop, visit };
}

/** Reads a link with or without its scheme. One that isn't ours gives undefined. */
export function parseLink(url: string): Link | undefined {
  const [path = '', query = ''] = url.replace(`${LINK_SCHEME}://`, '').split(/[?#]/);
  try {
    const [to, id] = path.split('/').filter(Boolean).map(decodeURIComponent);
    const options = query.split('&').map((pair) => pair.split('=').map(decodeURIComponent));
    return linkSchema.safeParse({ ...Object.fromEntries(options), to, id }).data;
  } catch {
    // decodeURIComponent throws on a broken escape.
    return undefined;
  }
}
