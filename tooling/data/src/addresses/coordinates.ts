import type { Bounds, CityCode, LatLon } from '@lailo/transit';
import proj4 from 'proj4';

const TAIWAN: Bounds = { south: 21.7, west: 118.1, north: 26.5, east: 122.2 };
const WESTERN_ISLANDS: CityCode[] = ['PenghuCounty', 'KinmenCounty', 'LienchiangCounty'];

const tm2 = (meridian: number): proj4.Converter =>
  proj4(`+proj=tmerc +lon_0=${meridian} +k=0.9999 +x_0=250000 +ellps=GRS80 +units=m`);
const EPSG_3825 = tm2(119);
const EPSG_3826 = tm2(121);

/** Six decimals are a tenth of a metre. */
const rounded = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

/** From WGS84 degrees or TWD97 metres. Nothing, for a point outside Taiwan. */
export function positionOf(x: number, y: number, city: CityCode | null): LatLon | undefined {
  if (!Number.isFinite(x) || !Number.isFinite(y)) return undefined;
  const grid = city && WESTERN_ISLANDS.includes(city) ? EPSG_3825 : EPSG_3826;
  const { x: lon, y: lat } = y > 360 ? grid.inverse({ x, y }) : { x, y };
  const inside = lat > TAIWAN.south && lat < TAIWAN.north && lon > TAIWAN.west && lon < TAIWAN.east;
  return inside ? { lat: rounded(lat), lon: rounded(lon) } : undefined;
}
