import { addDays, dateOf, type LocalDate, type RailKind } from '@lailo/transit';
import { RAIL_KINDS } from '@lailo/transit/rail';
import { z } from 'zod';
import type { Feed, FeedContext, FeedRequest } from '../feed.ts';
import { fareRows, placeStations, type TraLine } from './fares.ts';
import { runOf, stationLiveRows, trainLiveRows, type Run } from './running.ts';
import { seatRow } from './seats.ts';
import {
  cancel,
  recordedDays,
  THSR_TIMETABLE,
  TRA_TIMETABLE,
  type ThsrTimetable,
  type TraTimetable,
} from './timetables.ts';

const ALL_NORMAL = '全線營運正常';

/** Null minutes take the train out of the live feeds. */
const delayControl = z.object({ trainNo: z.string(), minutes: z.int().min(0).nullable() });
/** Without stations, the whole train. */
const cancelControl = z.object({
  trainNo: z.string(),
  stationIds: z.array(z.string()).default([]),
});
const alertControl = z.object({
  kind: z.enum(RAIL_KINDS),
  title: z.string(),
  description: z.string().default(''),
});

const dateIn = ({ params }: FeedRequest): LocalDate => z.iso.date().parse(params.date);

export function createRailFeed({ snapshot, clock }: FeedContext): Feed {
  const delays = new Map<string, number | null>();
  const cancellations = new Map<string, string[]>();
  const alerts = new Map<RailKind, object[]>();

  const traDay = recordedDays(snapshot, TRA_TIMETABLE, { TrainTimetables: [] as TraTimetable[] });
  const thsrDay = recordedDays<ThsrTimetable[]>(snapshot, THSR_TIMETABLE, []);
  const lines = snapshot.read<{ StationOfLines: TraLine[] }>('/v3/Rail/TRA/StationOfLine');
  const places = placeStations(lines?.StationOfLines ?? []);

  function traTrains(date: LocalDate): TraTimetable[] {
    return traDay(date).TrainTimetables.map((train) => {
      const stationIds = cancellations.get(train.TrainInfo.TrainNo);
      return stationIds ? cancel(train, stationIds) : train;
    });
  }

  function liveRows(rowsOf: (run: Run, now: number) => object[]): object[] {
    const now = clock.now();
    return [addDays(dateOf(now), -1), dateOf(now)].flatMap((date) =>
      traTrains(date).flatMap((train) => {
        const delay = delays.get(train.TrainInfo.TrainNo);
        return delay === null ? [] : rowsOf(runOf(train, date, delay), now);
      }),
    );
  }

  return {
    paths: {
      [`${TRA_TIMETABLE}/TrainDate/:date`]: (request) => ({
        TrainDate: dateIn(request),
        TrainTimetables: traTrains(dateIn(request)),
      }),
      '/v3/Rail/TRA/TrainLiveBoard': () => ({ TrainLiveBoards: liveRows(trainLiveRows) }),
      '/v3/Rail/TRA/StationLiveBoard': () => ({ StationLiveBoards: liveRows(stationLiveRows) }),
      '/v3/Rail/TRA/ODFare/:from/to/:to': ({ params: { from = '', to = '' } }) =>
        snapshot.read(`/v3/Rail/TRA/ODFare/${from}/to/${to}`) ?? {
          ODFares: fareRows(places, from, to),
        },
      '/v3/Rail/TRA/Alert': () => ({
        Alerts:
          alerts.get('tra') ??
          snapshot.read<{ Alerts: object[] }>('/v3/Rail/TRA/Alert')?.Alerts ??
          [],
      }),
      [`${THSR_TIMETABLE}/TrainDate/:date`]: (request) =>
        thsrDay(dateIn(request)).map((train) => ({ ...train, TrainDate: request.params.date })),
      '/v2/Rail/THSR/AvailableSeatStatus/Train/Leg/TrainDate/:date': (request) => ({
        AvailableSeats: thsrDay(dateIn(request)).map(seatRow),
      }),
      '/v2/Rail/THSR/AlertInfo': () => alerts.get('thsr') ?? [{ Title: ALL_NORMAL, Status: '' }],
    },
    controls: {
      'rail/delay'(body) {
        const { trainNo, minutes } = delayControl.parse(body);
        delays.set(trainNo, minutes);
      },
      'rail/cancel'(body) {
        const { trainNo, stationIds } = cancelControl.parse(body);
        cancellations.set(trainNo, stationIds);
      },
      'rail/alert'(body) {
        const { kind, title: Title, description: Description } = alertControl.parse(body);
        alerts.set(kind, [
          { AlertID: Title, Title, Description, Status: kind === 'tra' ? 2 : '▲' },
        ]);
      },
    },
    reset() {
      for (const changes of [delays, cancellations, alerts]) changes.clear();
    },
  };
}
