import { englishKey, type EnglishAddress } from './english.ts';
import { withLaneMouths, type Reading } from './readings.ts';
import { townOfCode, TOWNS, type AddressTown } from './towns.ts';

/** What the post office's list says of a town. */
export interface PostalTown {
  town: number;
  postcode: string;
  english: string;
  cityEnglish: string;
}

export interface PostalRoad {
  key: string;
  english: string;
  /** The key of its Chinese name. */
  road: string;
}

const RANK = / (Dist\.?|Township|City|County)$/;
const ROAD_WORD = /\b(Rd|St|Blvd|Ln)\./;

const townsOf = (rows: PostalTown[]): AddressTown[] =>
  rows.flatMap(({ town }) => townOfCode(town) ?? []);

/** A postcode narrows a reading, unless the text itself says otherwise. */
export function withinPostcode(reading: Reading, postcode: string, list: PostalTown[]): Reading {
  const towns = townsOf(list.filter((row) => row.postcode === postcode)).filter((town) =>
    reading.towns.includes(town),
  );
  const narrows = towns.length > 0 && towns.length < reading.towns.length;
  return narrows ? { ...reading, towns, cityTowns: reading.towns } : reading;
}

/** Those with the first name that the text has, so that New Taipei is not also Taipei. */
function named(
  list: PostalTown[],
  field: 'english' | 'cityEnglish',
  phrases: string[],
): PostalTown[] {
  const spellings = [...new Set(list.map((row) => row[field]))].map((name) => ({
    name,
    // East District needs its rank, or the E of a road would name it.
    keys: [name, name.replace(RANK, '')].map(englishKey).filter((key) => key.length > 1),
  }));
  const phrase = phrases.find((each) => spellings.some(({ keys }) => keys.includes(each)));
  const names = spellings.filter(({ keys }) => keys.includes(phrase ?? '')).map(({ name }) => name);
  return list.filter((row) => names.includes(row[field]));
}

/** A reading for each Chinese road that is spelt like the first road in the text. */
export function translate(
  address: EnglishAddress,
  roads: PostalRoad[],
  list: PostalTown[],
): Reading[] {
  const { phrases, branch, door } = address;
  // A hamlet's name is an ordinary word, so it counts only with a house number.
  const likely = roads.filter(({ english }) => door || ROAD_WORD.test(english));
  const key = phrases.find((phrase) => likely.some((road) => road.key === phrase));
  if (!key) return [];

  // The Keelung of Keelung Rd. names no city, though a second Keelung does.
  const others = phrases.filter(
    (phrase, index) => !key.startsWith(phrase) || phrases.indexOf(phrase) !== index,
  );
  const inCity = named(list, 'cityEnglish', others);
  const cityKey = englishKey(inCity[0]?.cityEnglish.replace(RANK, '') ?? '');
  const townPhrases = others.filter((phrase) => phrase !== cityKey);
  const inTown = named(inCity.length > 0 ? inCity : list, 'english', townPhrases);
  const cityTowns = townsOf(inCity);
  const towns = [townsOf(inTown), cityTowns].find(({ length }) => length > 0) ?? TOWNS;
  return likely
    .filter((road) => road.key === key)
    .flatMap(({ road, english }) =>
      withLaneMouths({ towns, cityTowns, way: road + branch, door, english }),
    );
}
