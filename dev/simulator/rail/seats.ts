import { scatter } from '../scatter.ts';
import type { ThsrTimetable } from './timetables.ts';

/** O has seats, L has few and X has none. */
const BUSIEST_LEG = 'OOOOLLX';

/** A train's row of `AvailableSeatStatus`. Each car is fullest in the middle of the run. */
export function seatRow({ DailyTrainInfo: { TrainNo }, StopTimes }: ThsrTimetable): object {
  const middle = Math.floor(StopTimes.length / 2) - 1;
  const statusOf = (car: string, leg: number): string =>
    leg === middle ? BUSIEST_LEG[scatter(car + TrainNo, BUSIEST_LEG.length)]! : 'O';
  return {
    TrainNo,
    StopStations: StopTimes.slice(1).map((next, leg) => ({
      StationID: StopTimes[leg]!.StationID,
      NextStationID: next.StationID,
      StandardSeatStatus: statusOf('standard', leg),
      BusinessSeatStatus: statusOf('business', leg),
    })),
  };
}
