import type { Link } from '../network/links.ts';
import { MAY_ALIGHT, MAY_BOARD, type Network } from '../network/network.ts';
import { NO_RUN, type Lane, type Minute } from '../timetable/lane.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { Frontier } from './frontier.ts';
import type { Goal } from './goal.ts';
import { marginOf } from './margins.ts';
import type { Taste } from './taste.ts';
import { Trail, type Hop } from './trail.ts';

export interface Search {
  timetable: Timetable;
  /** Stops, each with the minutes on foot from the origin. */
  starts: readonly Link[];
  goal: Goal;
  departure: Minute;
  arriveBy: Minute;
  /** At most `MAX_RIDES`. */
  maxRides: number;
  taste: Taste;
}

export interface Finding {
  hops: Hop[];
  arrival: Minute;
  cost: number;
}

const UNMARKED = 0x7fff;

/**
 * RAPTOR: each round rides every course that the round before came within reach of, then walks.
 * Its arrays are reused from one search to the next.
 */
export class Raptor {
  private readonly network: Network;
  /** Getting off at a stop. It is kept apart because only a ride may be followed by a walk. */
  private readonly alighted: Frontier;
  /** Standing at a stop, ready for the next ride. */
  private readonly waiting: Frontier;
  private readonly walkedFrom: Int32Array;
  private readonly firstCalls: Int16Array;
  private readonly trail: Trail;
  /** No way that costs this much is worth following. */
  private bound = Infinity;

  constructor(network: Network) {
    const stops = network.stops.length;
    this.network = network;
    this.alighted = new Frontier(stops);
    this.waiting = new Frontier(stops);
    this.walkedFrom = new Int32Array(stops);
    this.firstCalls = new Int16Array(network.courses.length);
    this.trail = new Trail(stops);
  }

  /** For each number of rides from one up, the ways that fewer rides don't beat, best first. */
  search(search: Search): Finding[][] {
    const { timetable, starts, goal, departure, maxRides, taste } = search;
    const { alighted, waiting, firstCalls } = this;
    alighted.clear();
    waiting.clear();
    for (const [stop, minutes] of starts) {
      waiting.improve(stop, departure + minutes, departure + minutes * (1 + taste.walking));
    }

    const rounds: Finding[][] = [];
    this.bound = Infinity;
    for (let round = 0; round < maxRides && waiting.improved.length > 0; round++) {
      this.markCourses();
      alighted.startRound();
      for (let course = 0; course < firstCalls.length; course++) {
        if (firstCalls[course] === UNMARKED || round + goal.ridesByCourse[course]! > maxRides)
          continue;
        for (const lane of timetable.lanes[course]!) this.ride(search, round, course, lane);
      }
      const findings = this.finish(search, round);
      rounds.push(findings);
      if (findings[0]) this.bound = Math.min(this.bound, findings[0].cost + taste.slack);
      waiting.startRound();
      this.walk(taste);
    }
    return rounds;
  }

  private markCourses(): void {
    const { first, targets: courses, values: calls } = this.network.calls;
    const { firstCalls } = this;
    firstCalls.fill(UNMARKED);
    const { improved } = this.waiting;
    for (let index = 0; index < improved.length; index++) {
      const stop = improved[index]!;
      for (let link = first[stop]!, end = first[stop + 1]!; link < end; link++) {
        const course = courses[link]!;
        if (calls[link]! < firstCalls[course]!) firstCalls[course] = calls[link]!;
      }
    }
  }

  private ride(search: Search, round: number, number: number, lane: Lane): void {
    const course = this.network.courses[number]!;
    const boarding = search.taste.boarding(course);
    if (boarding === Infinity) return;
    const { alighted, bound } = this;
    const { fresh, costs, times } = this.waiting;
    const { stops, rules } = course;
    const {
      arriveBy,
      goal: { ridesFromStop },
    } = search;
    const alightedCosts = alighted.costs;
    const ridesLeft = search.maxRides - round - 1;
    const fairRides = search.taste.hopsOnCoaches ? undefined : course.fairRides;
    const margin = marginOf(course, round === 0);

    let run = NO_RUN;
    let boardedAt = 0;
    let firstExit = 0;
    let minded = 0;
    for (let call = this.firstCalls[number]!; call < stops.length; call++) {
      const stop = stops[call]!;
      let onBoard = bound;
      if (run !== NO_RUN) {
        const time = lane.timeAt(run, call);
        if (time + minded >= bound || time > arriveBy) run = NO_RUN;
        else onBoard = time + minded;
        const isBetter = run !== NO_RUN && call >= firstExit && onBoard < alightedCosts[stop]!;
        if (isBetter && ridesFromStop[stop]! <= ridesLeft && rules[call]! & MAY_ALIGHT) {
          alighted.improve(stop, time, onBoard);
          this.trail.note(
            round,
            stop,
            number,
            boardedAt,
            call,
            this.walkedFrom[stops[boardedAt]!]!,
          );
        }
      }

      if (!fresh[stop] || costs[stop]! + margin + boarding >= onBoard) continue;
      const next = rules[call]! & MAY_BOARD ? lane.nextRun(call, times[stop]! + margin) : NO_RUN;
      const mindedHere = costs[stop]! - times[stop]! + boarding;
      if (next !== NO_RUN && lane.timeAt(next, call) + mindedHere < onBoard) {
        run = next;
        boardedAt = call;
        if (fairRides) firstExit = fairRides[call]!;
        minded = mindedHere;
      }
    }
  }

  private walk({ walking }: Taste): void {
    const { first, targets, values: minutes } = this.network.transfers;
    const { alighted, waiting, walkedFrom, bound } = this;
    const { improved } = alighted;
    const { costs } = waiting;
    for (let index = 0; index < improved.length; index++) {
      const from = improved[index]!;
      const costHere = alighted.costs[from]!;
      if (costHere >= bound) continue;
      for (let link = first[from]!, end = first[from + 1]!; link < end; link++) {
        const to = targets[link]!;
        const cost = costHere + minutes[link]! * (1 + walking);
        if (cost >= costs[to]! || cost >= bound) continue;
        waiting.improve(to, alighted.times[from]! + minutes[link]!, cost);
        walkedFrom[to] = from;
      }
    }
  }

  private finish({ goal, taste }: Search, round: number): Finding[] {
    const { fresh, costs, times } = this.alighted;
    return goal.ends
      .flatMap(([stop, minutes]) => {
        const cost = costs[stop]! + minutes * (1 + taste.walking);
        if (!fresh[stop] || cost >= this.bound) return [];
        return { hops: this.trail.hopsTo(round, stop), arrival: times[stop]! + minutes, cost };
      })
      .sort((a, b) => a.cost - b.cost);
  }
}
