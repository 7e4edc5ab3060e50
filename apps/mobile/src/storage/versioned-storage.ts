import { z } from 'zod';
import type { PersistStorage } from 'zustand/middleware';

export interface StoredFormat<State> {
  schema: z.ZodType<State>;
  /** The first takes version 1 to 2, and so on. A released one never changes. */
  migrations?: ((older: unknown) => unknown)[];
}

interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Migrates and checks what it reads, and never writes over what it could not read. */
export function versionedStorage<State>(
  disk: TextStorage,
  { schema, migrations = [] }: StoredFormat<State>,
  onFailedWrite: () => void,
): PersistStorage<State> {
  const version = migrations.length + 1;
  const envelopeSchema = z.object({ version: z.int().min(1).max(version), state: z.unknown() });
  let writable = false;

  function decode(text: string): State {
    const saved = envelopeSchema.parse(JSON.parse(text));
    const due = migrations.slice(saved.version - 1);
    return schema.parse(due.reduce((state, migrate) => migrate(state), saved.state));
  }

  return {
    async getItem(key) {
      const text = await disk.getItem(key);
      let saved: { state: State } | null = null;
      if (text !== null) {
        try {
          saved = { state: decode(text) };
        } catch {
          await disk.setItem(`${key}.unreadable.${Date.now()}`, text);
          await disk.removeItem(key);
        }
      }
      writable = true;
      return saved;
    },
    async setItem(key, { state }) {
      if (!writable) return onFailedWrite();
      await disk.setItem(key, JSON.stringify({ version, state })).catch(onFailedWrite);
    },
    removeItem: (key) => disk.removeItem(key),
  };
}
