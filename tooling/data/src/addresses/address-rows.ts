import { distanceMetres, groupBy, minBy, type LatLon } from '@lailo/transit';
import {
  nameKey,
  readListing,
  townOfCode,
  TOWNS,
  type AddressTown,
  type Listing,
} from '@lailo/transit/addresses';
import { CITIES } from '../places/cities.ts';
import { numberIn, type Cells } from './columns.ts';
import { positionOf } from './coordinates.ts';

export interface AddressPoint {
  town: AddressTown;
  listing: Listing;
  position: LatLon;
}

/** Past Kinmen's Wuqiu, the furthest town from its county's centre, but short of a wrong meridian. */
const COUNTY_RADIUS_METRES = 150_000;
const TOWNS_BY_NAME = groupBy(TOWNS, ({ name }) => nameKey(name));

/** Keelung's file names its districts and not itself, and Taipei has a 中正區 too. */
function townNamed(name: string, x: number, y: number): AddressTown | undefined {
  return minBy(TOWNS_BY_NAME.get(nameKey(name)) ?? [], ({ city }) => {
    const position = positionOf(x, y, city);
    return position ? distanceMetres(position, CITIES[city]) : Infinity;
  });
}

/** The row's address, or what is wrong with it. */
export function readAddressRow(cell: Cells): AddressPoint | string {
  const [x, y] = [numberIn(cell('x')), numberIn(cell('y'))];
  const town = townOfCode(numberIn(cell('town'))) ?? townNamed(cell('town'), x, y);
  if (!town) return `"${cell('town')}" is no district's code or name`;
  const position = positionOf(x, y, town.city);
  if (!position || distanceMetres(position, CITIES[town.city]) > COUNTY_RADIUS_METRES) {
    return `"${cell('x')}", "${cell('y')}" is no point in ${town.cityName}`;
  }

  const text =
    cell('address') ||
    cell('road') +
      cell('hamlet') +
      unit(cell('lane'), '巷') +
      unit(cell('alley'), '弄') +
      cell('number');
  // The merged form has a code here, and the village's name in its address.
  const village = /^\d/.test(cell('village')) ? '' : cell('village');
  const listing = readListing(text, town, village);
  return listing ? { town, listing, position } : `"${text}" lacks a road or a house number`;
}

/** A bare 12 in the lane's column would run into the house number. */
function unit(value: string, word: string): string {
  return /\p{Nd}$/u.test(value) ? value + word : value;
}
