import { TdxError, readRows, type TdxClient } from '@lailo/tdx';
import { STATIC_DATASETS } from '@lailo/tdx/static';
import { fileOf } from '../snapshot/layout.ts';
import type { Download } from './download.ts';

export function tdxDownloads(client: TdxClient): Download[] {
  return STATIC_DATASETS.map((dataset) => ({
    file: fileOf(dataset),
    async get() {
      try {
        const body = await client.json(dataset);
        // An empty list is also how TDX shows that a city's own system is down.
        return readRows(body, dataset.row).length > 0 ? JSON.stringify(body) : null;
      } catch (error) {
        if (error instanceof TdxError && error.fault === 'rejected') return null;
        throw error;
      }
    },
  }));
}
