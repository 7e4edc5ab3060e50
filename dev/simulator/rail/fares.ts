export interface TraLine {
  LineID: string;
  Stations: { StationID: string; CumulativeDistance: number }[];
}

/** Kilometres anticlockwise round the island from 基隆, and then up a branch. */
type Places = Map<string, { ring: number; branch: number }>;

const RING_KM = 875.9;
/** The lines of the ring, and whether their kilometres count anticlockwise. */
const RING_LINES: Record<string, 1 | -1> = { WL: 1, 'WL-C': 1, SL: 1, EL: -1 };

/** Dollars a kilometre in each band, by train type: 自強, 莒光 and 區間. */
const BANDS_KM = [0, 50, 100, 200, 300, Infinity];
const RATES = {
  3: [3.39, 2.98, 2.81, 2.37, 2.2],
  4: [2.61, 2.3, 2.17, 1.83, 1.7],
  6: [2.18, 1.92, 1.81, 1.53, 1.42],
};

/** Follows each line out from the junction where it starts. */
export function placeStations(lines: TraLine[]): Places {
  const places: Places = new Map([['0900', { ring: 0, branch: 0 }]]);
  for (const [junction, { ring, branch }] of places) {
    for (const { LineID, Stations } of lines) {
      if (Stations[0]?.StationID !== junction) continue;
      const sign = RING_LINES[LineID];
      for (const { StationID, CumulativeDistance: km } of Stations) {
        if (places.has(StationID)) continue;
        places.set(
          StationID,
          sign ? { ring: ring + sign * km, branch } : { ring, branch: branch + km },
        );
      }
    }
  }
  return places;
}

function priceOf(km: number, rates: number[]): number {
  const charged = Math.max(km, 10);
  const kmInBand = (band: number): number =>
    Math.max(0, Math.min(charged, BANDS_KM[band + 1]!) - BANDS_KM[band]!);
  return Math.round(rates.reduce((sum, rate, band) => sum + rate * kmInBand(band), 0));
}

/** The rows of `ODFare`, by TRA's distance tariff, for both ways round. */
export function fareRows(places: Places, from: string, to: string): object[] {
  const [origin, destination] = [places.get(from), places.get(to)];
  if (!origin || !destination) return [];
  const anticlockwise = (destination.ring - origin.ring + RING_KM) % RING_KM;

  return [RING_KM - anticlockwise, anticlockwise].flatMap((onRing, Direction) => {
    const km = onRing + Math.abs(origin.branch + (onRing > 0 ? 1 : -1) * destination.branch);
    return Object.entries(RATES).map(([type, rates]) => ({
      OriginStationID: from,
      DestinationStationID: to,
      Direction,
      TrainType: Number(type),
      Fares: [1, 3, 4].map((FareClass) => ({
        TicketType: 1,
        FareClass,
        CabinClass: 1,
        Price: Math.round(priceOf(km, rates) / (FareClass === 1 ? 1 : 2)),
      })),
      TravelDistance: Number(km.toFixed(1)),
    }));
  });
}
