import type { StationQuery, TrainQuery } from '@lailo/contract/rail';
import { railStations } from '@lailo/network/rail';
import { toTraStationId } from '@lailo/tdx/rail';
import type { Clock, RailKind } from '@lailo/transit';
import {
  pairTimetable,
  rideBetween,
  stationBoard,
  trainDetail,
  type PairTimetable,
  type RailPair,
  type Railway,
  type StationBoard,
  type Tariff,
  type TrainDetail,
} from '@lailo/transit/rail';
import { Inject, Injectable } from '@nestjs/common';
import { BundleService } from '../bundle/bundle.service.ts';
import { CLOCK } from '../config/config.module.ts';
import { RelayError } from '../http/relay-error.ts';
import type { Payer } from '../tdx/ration.ts';
import { RailFeeds } from './rail-feeds.ts';
import { Tariffs } from './tariffs.ts';
import { Timetables } from './timetables.ts';

@Injectable()
export class RailService {
  constructor(
    private readonly bundle: BundleService,
    private readonly timetables: Timetables,
    private readonly feeds: RailFeeds,
    private readonly tariffs: Tariffs,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async pair(query: RailPair, payer: Payer): Promise<PairTimetable> {
    const pair = await this.knownPair(query);
    const [railway, tariffs] = await Promise.all([
      this.railway(pair.kind, payer),
      this.tariffs.between(pair, payer),
    ]);
    return pairTimetable(railway, pair, tariffs);
  }

  async fares(query: RailPair, payer: Payer): Promise<Tariff[]> {
    return this.tariffs.between(await this.knownPair(query), payer);
  }

  async station({ kind, stationId }: StationQuery, payer: Payer): Promise<StationBoard> {
    const id = await this.knownStation(kind, stationId);
    return stationBoard(await this.railway(kind, payer), id);
  }

  async train({ kind, trainNo, date, from, to }: TrainQuery, payer: Payer): Promise<TrainDetail> {
    const { value: timetable } = await this.timetables.get(kind, this.clock.now(), payer);
    const train = timetable.find(trainNo, date);
    if (!train) throw new RelayError('unknown_id', 'That train is not in today’s timetable.');
    const railway = await this.railway(kind, payer);
    if (!from || !to) return trainDetail(railway, train, undefined, []);

    const ride = rideBetween(train, from, to);
    const tariffs = ride ? await this.tariffs.between({ kind, from, to }, payer) : [];
    return trainDetail(railway, train, ride, tariffs);
  }

  private async railway(kind: RailKind, payer: Payer): Promise<Railway> {
    const now = this.clock.now();
    const [{ value: timetable, fetchedAt }, live, notices] = await Promise.all([
      this.timetables.get(kind, now, payer),
      this.feeds.live(kind, payer),
      this.feeds.notices(kind, payer),
    ]);
    return { now, timetable, fetchedAt, live, notices };
  }

  private async knownPair({ kind, ...ends }: RailPair): Promise<RailPair> {
    const from = await this.knownStation(kind, ends.from);
    const to = await this.knownStation(kind, ends.to);
    if (from === to) throw new RelayError('same_place', 'from and to are the same station.');
    return { kind, from, to };
  }

  private async knownStation(kind: RailKind, given: string): Promise<string> {
    const id = kind === 'tra' ? toTraStationId(given) : given;
    if ((await railStations(this.bundle))[kind].has(id)) return id;
    throw new RelayError('unknown_id', `${kind.toUpperCase()} has no station ${given}.`);
  }
}
