import type { AddressMatch } from '@lailo/contract/geocode';
import { uniqueBy } from '@lailo/transit';
import {
  beginsWith,
  chooseDoors,
  chooseLandmarks,
  chooseWays,
  isEnglish,
  isExact,
  nameKey,
  readAddress,
  readEnglish,
  readLandmark,
  sightsCalled,
  translate,
  withinPostcode,
  type DoorChoice,
  type PostalTown,
  type Reading,
  type WayChoice,
} from '@lailo/transit/addresses';
import { Injectable } from '@nestjs/common';
import { doorMatches, landmarkMatch, roadMatches, sightMatch } from './matches.ts';
import { Register } from './register.ts';

/** Every town that has the road or door typed is given. Looser matches are limited. */
const MOST = { nearest: 5, landmarks: 20, completions: 10 };
const ROAD_BEGINNING = /^(?!\d+$).{2}/u;

interface Question {
  readings: Reading[];
  postcode: string | undefined;
  postal: PostalTown[];
}

@Injectable()
export class GeocodeService {
  constructor(private readonly register: Register) {}

  async find(text: string): Promise<AddressMatch[]> {
    const { postcode, postal, ...question } = await this.read(text);
    const readings = question.readings.map((reading) =>
      postcode ? withinPostcode(reading, postcode, postal) : reading,
    );
    const ways = chooseWays(await this.register.ways(readings), readings);
    const doors = await this.doorsOn(ways.filter(({ reading }) => reading.door));
    // Without its 號, the number may be part of a name, as in 華山1914.
    if (doors.some(isExact) && text.includes('號')) return doorMatches(doors, postal);

    const names = ways.some(({ reading }) => reading.english) ? [] : readLandmark(text);
    const [sights, landmarks, completions] = await Promise.all([
      isEnglish(text) ? this.sights(text) : [],
      this.register.landmarks(names),
      ways.length === 0 ? this.completeRoads(readings) : [],
    ]);
    const { named, likely, loose } = chooseLandmarks(landmarks, names);
    const roads = ways.filter(({ reading }) => !reading.door);
    const matches = [
      ...sights,
      ...named.map(landmarkMatch),
      ...doorMatches(doors, postal),
      ...roadMatches(roads, postal),
      ...likely.slice(0, MOST.landmarks).map(landmarkMatch),
      ...roadMatches(completions, postal),
      ...(ways.length + named.length === 0 ? loose.map(landmarkMatch) : []),
    ];
    return uniqueBy(matches, ({ label }) => nameKey(label));
  }

  private async read(text: string): Promise<Question> {
    if (!isEnglish(text)) {
      const { readings, postcode } = readAddress(text);
      return {
        readings,
        postcode,
        postal: postcode ? await this.register.postalTowns(postcode) : [],
      };
    }
    const address = readEnglish(text);
    const roads = await this.register.postalRoads(address.phrases);
    const postal = roads.length > 0 ? await this.register.postalTowns() : [];
    return { readings: translate(address, roads, postal), postcode: address.postcode, postal };
  }

  private async sights(text: string): Promise<AddressMatch[]> {
    const sights = sightsCalled(text).map(({ zh, en }) => ({ en, names: readLandmark(zh) }));
    if (sights.length === 0) return [];
    const [landmarks, postal] = await Promise.all([
      this.register.landmarks(sights.flatMap(({ names }) => names)),
      this.register.postalTowns(),
    ]);
    return sights.flatMap(({ en, names }) => {
      const { named, likely } = chooseLandmarks(landmarks, names);
      const landmark = named[0] ?? likely[0];
      return landmark ? sightMatch(landmark, en, postal) : [];
    });
  }

  private async doorsOn(ways: WayChoice[]): Promise<DoorChoice[]> {
    const numbered = await this.register.doorsNumbered(ways);
    const answered = new Set(numbered.map(({ town }) => town));
    const lacking = ways.filter(({ town }) => !answered.has(town));
    const room = Math.max(0, MOST.nearest - answered.size);
    const nearest = await this.register.nearestDoors(lacking.slice(0, room));
    return chooseDoors([...numbered, ...nearest]);
  }

  private async completeRoads(readings: Reading[]): Promise<WayChoice[]> {
    const begun = readings.filter(
      ({ way, door, english }) => !door && !english && ROAD_BEGINNING.test(way),
    );
    const roads = await this.register.roadsBeginning(begun);
    return chooseWays(roads, begun, beginsWith).slice(0, MOST.completions);
  }
}
