import { z } from 'zod';
import { locationCity, name, position, text } from './fields.ts';

/** Classed as stations: Taipei's round-island double, a signal box and two depot halts. */
const TRA_WITHOUT_PASSENGERS = new Set(['1001', '5170', '5998', '5999']);
const HALT = '5';

export const station = z
  .object({
    StationID: text,
    StationName: name,
    StationPosition: position,
    LocationCityCode: locationCity,
  })
  .transform((row) => ({
    id: row.StationID,
    name: row.StationName,
    city: row.LocationCityCode,
    ...row.StationPosition,
  }));

const traClass = z.object({ StationID: text, StationClass: text.catch(HALT) }).transform((row) => ({
  grade:
    /^[0-5]$/.test(row.StationClass) && !TRA_WITHOUT_PASSENGERS.has(row.StationID)
      ? Number(row.StationClass)
      : null,
}));

/** A null `grade` marks a place where no passenger boards. */
export const RAIL_STATION_DATASETS = {
  tra: { path: '/v3/Rail/TRA/Station', row: station.and(traClass) },
  thsr: {
    path: '/v2/Rail/THSR/Station',
    row: station.transform((each) => ({ ...each, grade: 0 })),
  },
};

const trainNumber = z.object({ TrainNo: text }).transform((info) => info.TrainNo);

/** The bundle keeps only the numbers. The simulator serves the whole timetables. */
export const TRAIN_NUMBER_DATASETS = {
  tra: {
    path: '/v3/Rail/TRA/DailyTrainTimetable/Today',
    row: z.object({ TrainInfo: trainNumber }).transform((row) => row.TrainInfo),
  },
  thsr: {
    path: '/v2/Rail/THSR/DailyTimetable/Today',
    row: z.object({ DailyTrainInfo: trainNumber }).transform((row) => row.DailyTrainInfo),
  },
};
