import type { Instant } from '@lailo/transit';
import {
  mergeCopies,
  mergeSeen,
  tidyFavourites,
  tidyPlaces,
  type Origin,
} from '@lailo/transit/sync';
import type { SyncStore } from '../../ports/sync.ts';
import { fileNameOf, readSyncFile, type SyncFile } from './file.ts';

/** This phone's side of an exchange. */
export interface Replica {
  read(): { device: string | null; file: SyncFile };
  save(device: string, file: SyncFile): void;
  newDeviceId(): string;
  now(): Instant;
}

function mergeFiles(files: SyncFile[], device: string, now: Instant): SyncFile {
  const seen = mergeSeen(files.map((file) => file.seen));
  const fresh: Origin = [device, (seen[device] ?? 0) + 1];
  const favourites = mergeCopies(
    files.map((file) => ({ ...file, ...file.favourites })),
    fresh,
    now,
  );
  const places = mergeCopies(
    files.map((file) => ({ ...file, ...file.places })),
    fresh,
    now,
  );
  const origins = { ...favourites.origins, ...places.origins };
  if (Object.values(origins).includes(fresh)) seen[device] = fresh[1];
  return {
    format: 1,
    seen,
    origins,
    favourites: tidyFavourites(favourites, now),
    places: tidyPlaces(places, now),
  };
}

/** Merges every device's file into this phone's data and shares it. False when signed out. */
export async function exchange(store: SyncStore, replica: Replica): Promise<boolean> {
  const texts = await store.readAll();
  if (!texts) return false;

  // Nothing is awaited between reading and saving, so no edit can fall in between.
  const local = replica.read();
  const shared = local.device === null ? undefined : texts.get(fileNameOf(local.device));
  const mustBeLeftAlone = shared !== undefined && !readSyncFile(shared);
  const device = local.device === null || mustBeLeftAlone ? replica.newDeviceId() : local.device;
  const others = [...texts.values()].flatMap((text) => readSyncFile(text) ?? []);
  const merged = mergeFiles([local.file, ...others], device, replica.now());
  replica.save(device, merged);

  const text = JSON.stringify(merged);
  if (text !== shared) await store.write(fileNameOf(device), text);
  return true;
}
