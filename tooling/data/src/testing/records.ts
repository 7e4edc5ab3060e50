/** A position in metres east and north of a corner in Taipei. */
export function at(east, north = 0) {
  return { lat: 25.04 + north / 111_195, lon: 121.5 + east / 100_745 };
}

export function position(east, north = 0) {
  const { lat, lon } = at(east, north);
  return { PositionLat: lat, PositionLon: lon };
}

export function stop(id, name, east, north = 0, more = {}) {
  const [Zh_tw, En] = name.split('|');
  return { StopUID: id, StopName: { Zh_tw, En }, StopPosition: position(east, north), ...more };
}

export function sequence(routeId, stops, more = {}) {
  return {
    RouteUID: routeId,
    RouteName: { Zh_tw: routeId.slice(3) },
    SubRouteUID: routeId,
    Direction: 0,
    Stops: stops.map((each, index) => ({ StopSequence: index + 1, ...each })),
    ...more,
  };
}

/** Stops 500 m apart on a road that runs east, with ids from `${prefix}1`. */
export function street(prefix, names = ['甲', '乙', '丙']) {
  return names.map((name, index) => stop(`${prefix}${index + 1}`, name, 500 * index));
}

export function operator(id, name) {
  return { OperatorID: id, OperatorName: { Zh_tw: name } };
}

export function trip(times, more = {}) {
  const StopTimes = Object.entries(times).map(([StopUID, DepartureTime], index) => ({
    StopUID,
    DepartureTime,
    StopSequence: index + 1,
  }));
  return { StopTimes, ...more };
}

export function wkt(...corners) {
  const pairs = corners
    .map(([east, north]) => at(east, north))
    .map(({ lat, lon }) => `${lon} ${lat}`);
  return `LINESTRING (${pairs.join(', ')})`;
}
