import type { StationQuery, TrainQuery } from '@lailo/contract/rail';
import { listsTrain, railStations } from '@lailo/network/rail';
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
  type Train,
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

  async train(query: TrainQuery, payer: Payer): Promise<TrainDetail> {
    const { kind, from, to } = query;
    const pair = from && to ? await this.knownPair({ kind, from, to }) : undefined;
    const train = await this.findTrain(query, payer);
    if (!train) throw new RelayError('unknown_id', 'That train is not in today’s timetable.');
    const railway = await this.railway(kind, payer);
    const ride = pair && rideBetween(train, pair.from, pair.to);
    const tariffs = pair && ride ? await this.tariffs.between(pair, payer) : [];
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

  /** A number that neither the bundle nor any list of trains has shown costs no call to TDX. */
  private async findTrain(
    { kind, trainNo, date }: TrainQuery,
    payer: Payer,
  ): Promise<Train | undefined> {
    const isHeardOf =
      this.timetables.latest(kind)?.has(trainNo) || (await listsTrain(this.bundle, kind, trainNo));
    if (!isHeardOf) return undefined;
    const { value: timetable } = await this.timetables.get(kind, this.clock.now(), payer);
    return timetable.find(trainNo, date);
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
