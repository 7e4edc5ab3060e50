import type { Clock } from '@lailo/transit';
import type { Snapshot } from './snapshot.ts';

export interface FeedContext {
  snapshot: Snapshot;
  clock: Clock;
}

export interface FeedRequest {
  params: Record<string, string | undefined>;
  /** The only values that `$filter` lets a field have, so that a feed can skip the rest. */
  wanted(field: string): ReadonlySet<unknown> | undefined;
}

/** Rows, or an envelope around one list of them. Undefined answers 404. */
export type FeedAnswer = object | undefined;

/** One area of TDX. The server adds tokens, OData, compression, 304s and outages. */
export interface Feed {
  /** By path, such as `/v2/Bike/Availability/City/:city`. These outrank the snapshot's files. */
  paths: Record<string, (request: FeedRequest) => FeedAnswer>;
  /** By name: `bus/eta` takes the JSON body of `POST /control/bus/eta`. */
  controls?: Record<string, (body: unknown) => object | void>;
  /** Undoes whatever the controls did. */
  reset?(): void;
}

/** Thrown by a path or a control to answer 400. */
export class BadRequest extends Error {
  readonly statusCode = 400;
}
