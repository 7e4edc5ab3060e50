import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { nationalSnapshotDir, prepareNetwork } from '@lailo/dev/stack/index.ts';
import { openBundleFile } from '@lailo/network/node';
import { readRows } from '@lailo/tdx';
import { POSITIONS, STOP_EVENTS } from '@lailo/tdx/live';
import { HOUR, MINUTE } from '@lailo/transit';
import { platesOffDuty, readVehicles } from '@lailo/transit/arrivals';
import { arm, observe, planWatch, tick, withoutStale } from '@lailo/transit/reminders';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { RouteCatalog } from '../arrivals/route-catalog.ts';

function readSeries(file, feed, routeId) {
  const path = join(nationalSnapshotDir, 'tdx-recordings/bus', `${file}.jsonl.gz`);
  const polls = gunzipSync(readFileSync(path)).toString().trim().split('\n').map(JSON.parse);
  return polls
    .filter(({ body }) => Array.isArray(body))
    .map(({ fetchedAt, body }) => ({
      at: Date.parse(fetchedAt),
      rows: readRows(body, feed.row).filter((row) => row.routeId === routeId),
    }));
}

/** Each recorded poll as the relay would have seen it. */
function readPolls({ route, layout }, eventFile, positionFile) {
  const positions = positionFile ? readSeries(positionFile, POSITIONS, route.id) : [];
  return readSeries(eventFile, STOP_EVENTS, route.id).map(({ at, rows: events }) => {
    const fixes = positions.find((poll) => Math.abs(poll.at - at) < MINUTE / 2)?.rows ?? [];
    const vehicles = readVehicles(layout, fixes, events, at);
    const offDuty = platesOffDuty([...fixes, ...events], at);
    return { at, events, sighting: withoutStale({ etas: [], vehicles, offDuty }, at) };
  });
}

/** What happened, by the stop events alone: each plate's unbroken runs along one pattern. */
function runsIn(polls, layout) {
  const [runs, open] = [[], new Map()];
  polls.forEach(({ at, events }, firstPoll) => {
    for (const event of events) {
      const place = layout.locate(event);
      if (!place || !event.onDuty || at - event.at > 5 * MINUTE) continue;
      const [pattern, order] = [place.pattern, place.call.order];
      let run = open.get(event.plate);
      const last = run?.events.at(-1);
      if (run?.pattern !== pattern || order < last.order || event.at - last.at > HOUR) {
        run = { plate: event.plate, pattern, firstPoll, events: [] };
        open.set(event.plate, run);
        runs.push(run);
      }
      run.events.push({ order, at: event.at });
    }
  });
  return runs;
}

/** Boards each run at its start, for every stop that it reaches three or more stops on. */
function rideEveryRun(line, polls, leadMin) {
  return runsIn(polls, line.layout).flatMap(({ plate, pattern, firstPoll, events }) => {
    const boarding = pattern.calls[events[0].order - 1];
    return pattern.calls.slice(boarding.order + 2, events.at(-1).order).map((call) => {
      const stops = {
        boardStopId: boarding.stop.id,
        boardVisit: boarding.visit,
        stopId: call.stop.id,
        visit: call.visit,
      };
      const plan = planWatch(
        'reminder',
        { type: 'alight', direction: pattern.direction, plate, leadMin, ...stops },
        line,
      );
      let now = polls[firstPoll].at;
      let state = arm(plan, now);
      for (let index = firstPoll; state.state === 'armed';) {
        now = Math.min(polls[index]?.at ?? Infinity, state.fireAt ?? Infinity, state.expiresAt);
        state =
          now === polls[index]?.at
            ? observe(plan, state, polls[index++].sighting, now)
            : tick(plan, state, now);
      }
      const arrival = events.find(({ order }) => order >= call.order).at;
      return state.state === 'fired' ? arrival - now : -Infinity;
    });
  });
}

describe.skipIf(!nationalSnapshotDir)('alighting on a recorded day', { timeout: 120_000 }, () => {
  let bundle;
  beforeAll(async () => {
    bundle = openBundleFile((await prepareNetwork(nationalSnapshotDir)).bundlePath);
  }, 600_000);
  afterAll(() => bundle.close());

  /** Gives the share of riders who were told between so many minutes before they arrived. */
  async function replay(routeId, files, leadMin) {
    const line = await new RouteCatalog(bundle).get(routeId);
    const warnings = rideEveryRun(line, readPolls(line, ...files), leadMin);
    expect(warnings.length).toBeGreaterThan(100);
    return (least, most = Infinity) =>
      warnings.filter((each) => each > 0 && each >= least * MINUTE && each <= most * MINUTE)
        .length / warnings.length;
  }

  it('tells riders of 307 in time', async () => {
    const told = await replay('TPE16111', ['A2/Taipei_route-307_every-minute_reshaped_2025-10-22']);
    expect(told(0)).toBeGreaterThanOrEqual(0.97);
    expect(told(1)).toBeGreaterThanOrEqual(0.9);
  });

  const coachDay = ['A2', 'A1'].map(
    (feed) => `${feed}/InterCity_route-1960_every-minute_2026-10-31`,
  );

  it('tells riders of 1960 in time', async () => {
    expect((await replay('THB1960', coachDay))(0)).toBeGreaterThanOrEqual(0.97);
  });

  it('tells riders of 1960 about ten minutes before, when asked', async () => {
    const told = await replay('THB1960', coachDay, 10);
    expect(told(0)).toBeGreaterThanOrEqual(0.97);
    expect(told(5, 20)).toBeGreaterThanOrEqual(0.8);
  });
});
