export type TripService = object;
