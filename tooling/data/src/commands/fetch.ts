import { TdxClient } from '@lailo/tdx';
import { DAY, dateOf } from '@lailo/transit';
import { program } from 'commander';
import { z } from 'zod';
import { BOUNDARIES_URL, boundariesDownload } from '../fetch/boundaries.ts';
import { CALENDAR_LISTING_URL, calendarDownload } from '../fetch/calendar.ts';
import { fetchSnapshot } from '../fetch/fetch-snapshot.ts';
import { METRO_MAP_URLS, metroMapDownloads } from '../fetch/metro-maps.ts';
import { tdxDownloads } from '../fetch/tdx.ts';
import { reasonOf } from '../reason.ts';
import { readEnvironment } from './environment.ts';

const FREE_PLAN_CALLS_PER_MINUTE = 5;
const UNSET = 'set it in .env. Keys are free at https://tdx.transportdata.tw';

const settings = z.object({
  TDX_CLIENT_ID: z.string(UNSET).min(1, UNSET),
  TDX_CLIENT_SECRET: z.string(UNSET).min(1, UNSET),
  TDX_BASE_URL: z.url().optional(),
  TDX_TOKEN_URL: z.url().optional(),
  TDX_CALLS_PER_MINUTE: z.coerce.number().positive().default(FREE_PLAN_CALLS_PER_MINUTE),
});

function connectToTdx(): TdxClient {
  const env = settings.parse(readEnvironment());
  return new TdxClient({
    clientId: env.TDX_CLIENT_ID,
    clientSecret: env.TDX_CLIENT_SECRET,
    baseUrl: env.TDX_BASE_URL,
    tokenUrl: env.TDX_TOKEN_URL,
    callsPerMinute: env.TDX_CALLS_PER_MINUTE,
  });
}

async function run({ out, force }: { out: string; force?: true }): Promise<void> {
  const tdx = connectToTdx();
  const year = Number(dateOf(Date.now()).slice(0, 4));
  const downloads = [
    ...tdxDownloads(tdx),
    ...[year, year + 1].map((each) => calendarDownload(CALENDAR_LISTING_URL, each)),
    boundariesDownload(BOUNDARIES_URL),
    ...metroMapDownloads(METRO_MAP_URLS),
  ];
  const failures: string[] = [];
  let done = 0;
  try {
    const freshSince = force ? Infinity : Date.now() - DAY;
    for await (const { file, outcome, reason } of fetchSnapshot(out, downloads, freshSince)) {
      console.log(`[${++done}/${downloads.length}] ${outcome.padEnd(6)} ${file}`);
      if (reason) failures.push(`${file}: ${reason}`);
    }
  } finally {
    await tdx.close();
  }
  if (failures.length > 0) {
    throw new Error([...failures, 'Run the command again to retry these.'].join('\n'));
  }
}

await program
  .name('npm run data:fetch --')
  .description("Downloads TDX's static data, holidays, town boundaries and metro maps.")
  .option('--out <dir>', 'the snapshot folder to fill', 'snapshot')
  .option('--force', 'also download the files that were saved in the last day')
  .action(run)
  .parseAsync()
  .catch((error: unknown) => program.error(reasonOf(error)));
