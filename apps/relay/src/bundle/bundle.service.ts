import type { Bundle, SqlValue } from '@lailo/network';
import { openBundleFile, type BundleFile } from '@lailo/network/node';
import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { SETTINGS } from '../config/config.module.ts';
import type { Settings } from '../config/settings.ts';

/** The network bundle, to pass to the queries of `@lailo/network`. */
@Injectable()
export class BundleService implements Bundle, OnApplicationShutdown {
  private readonly file: BundleFile;

  constructor(@Inject(SETTINGS) { BUNDLE_PATH }: Settings) {
    try {
      this.file = openBundleFile(BUNDLE_PATH);
    } catch (cause) {
      const fault = `${BUNDLE_PATH} can't be read (${(cause as Error).message})`;
      throw new Error(`BUNDLE_PATH: ${fault}. Run data:build.`, { cause });
    }
  }

  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    return this.file.all(sql, params);
  }

  onApplicationShutdown(): void {
    this.file.close();
  }
}
