import { z } from 'zod';
import { parseHolidays } from '../snapshot/holidays.ts';
import { CALENDAR_FOLDER } from '../snapshot/layout.ts';
import { getFromWeb, type Download } from './download.ts';

/** The government's office calendar, whose files move to a new address each year. */
export const CALENDAR_LISTING_URL = 'https://data.gov.tw/api/v2/rest/dataset/14718';

const ROC_EPOCH = 1911;

const listing = z.object({
  result: z.object({
    distribution: z.array(
      z.object({
        resourceDescription: z.string(),
        resourceDownloadUrl: z.string(),
        resourceCharacterEncoding: z.enum(['UTF-8', 'BIG5']).catch('UTF-8'),
      }),
    ),
  }),
});

export function calendarDownload(listingUrl: string, year: number): Download {
  return {
    file: `${CALENDAR_FOLDER}/${year}.csv`,
    async get() {
      const { result } = listing.parse(await (await getFromWeb(listingUrl)).json());
      // A reissue is listed after the edition that it corrects.
      const edition = result.distribution.findLast(
        ({ resourceDescription: title }) =>
          title.includes(`${year - ROC_EPOCH}年`) && !/google/i.test(title),
      );
      if (!edition) return null;
      const bytes = await (await getFromWeb(edition.resourceDownloadUrl)).arrayBuffer();
      const csv = new TextDecoder(edition.resourceCharacterEncoding).decode(bytes);
      return parseHolidays(csv).some((date) => date.startsWith(`${year}-`)) ? csv : null;
    },
  };
}
