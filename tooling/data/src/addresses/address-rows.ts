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
import type { Cells } from './columns.ts';
import { positionOf } from './coordinates.ts';

export interface AddressPoint {
  town: AddressTown;
  listing: Listing;
  position: LatLon;
}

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
  const [x, y] = [Number(cell('x')), Number(cell('y'))];
  const town = townOfCode(Number(cell('town'))) ?? townNamed(cell('town'), x, y);
  if (!town) return `"${cell('town')}" is no district's code or name`;
  const position = positionOf(x, y, town.city);
  if (!position) return `"${cell('x')}", "${cell('y')}" is no point in Taiwan`;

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
