/** The parts of TDX's static bus records that the simulator reads and the sample writes. */

export interface TdxName {
  Zh_tw?: string;
  En?: string;
}

export interface RouteKeys {
  RouteUID: string;
  RouteID: string;
  RouteName: TdxName;
  SubRouteUID: string;
  SubRouteID: string;
  SubRouteName?: TdxName | undefined;
  Direction: number;
}

export interface StopKeys {
  StopUID: string;
  StopID: string;
  StopName: TdxName;
  StopSequence: number;
}

export interface StopRecord extends StopKeys {
  StopBoarding?: number;
  StopPosition: { PositionLat: number; PositionLon: number };
  StationID?: string;
}

export interface StopOfRouteRecord extends RouteKeys {
  Operators?: { OperatorID: string }[];
  Stops: StopRecord[];
}

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export interface ServiceRecord {
  ServiceDay?: Record<string, number>;
  SpecialDays?: {
    Dates?: string[];
    DatePeriod?: { StartDate: string; EndDate: string };
    ServiceStatus: number;
  }[];
}

export interface TripRecord extends ServiceRecord {
  TripID?: string;
  StopTimes: (StopKeys & { ArrivalTime?: string; DepartureTime?: string })[];
}

export interface FrequencyRecord extends ServiceRecord {
  StartTime: string;
  EndTime: string;
  MinHeadwayMins: number;
  MaxHeadwayMins: number;
}

export interface ScheduleRecord extends RouteKeys {
  OperatorID?: string | undefined;
  Timetables?: TripRecord[] | undefined;
  Frequencys?: FrequencyRecord[] | undefined;
}

export interface ShapeRecord extends Partial<RouteKeys> {
  RouteUID: string;
  Geometry: string;
}
