import { cityAt } from '@lailo/network/nearby';
import { bikeReportsQuery, bikeSitesQuery, joinBikeStations } from '@lailo/tdx/bikes';
import { HOUR, SECOND, type CityCode, type LatLon } from '@lailo/transit';
import { BIKE_CITIES, type BikeSite } from '@lailo/transit/bikes';
import { Injectable } from '@nestjs/common';
import { BundleService } from '../bundle/bundle.service.ts';
import { Read } from '../http/read.ts';
import { RelayError } from '../http/relay-error.ts';
import type { CachedFeed } from '../tdx/cached-feed.ts';
import type { Payer } from '../tdx/ration.ts';
import { TdxService } from '../tdx/tdx.service.ts';

const MAX_AGE_SECONDS = 20;
const NO_STATIONS = new Read([], MAX_AGE_SECONDS);

/** A city's stations don't all vanish at once, so an empty list is a fault at TDX. */
function emptyAnswer(): RelayError {
  return new RelayError('source_unavailable', 'TDX answered with no bike stations.');
}

@Injectable()
export class BikesService {
  private readonly sites: CachedFeed<CityCode, BikeSite[]>;
  private readonly stations: CachedFeed<CityCode, Read>;

  constructor(
    private readonly bundle: BundleService,
    private readonly tdx: TdxService,
  ) {
    const max = BIKE_CITIES.length;
    this.sites = tdx.feed({ ttl: 12 * HOUR, max, load: this.loadSites.bind(this) });
    this.stations = tdx.feed({ ttl: 55 * SECOND, max, load: this.loadStations.bind(this) });
  }

  async ofCityAt(point: LatLon, payer: Payer): Promise<Read> {
    const city = await cityAt(this.bundle, point);
    if (!city || !BIKE_CITIES.includes(city)) return NO_STATIONS;
    return (await this.stations.get(city, payer)).value;
  }

  private async loadSites(city: CityCode, payer: Payer): Promise<BikeSite[]> {
    const sites = await this.tdx.rows(bikeSitesQuery(city), payer);
    if (sites.length === 0) throw emptyAnswer();
    return sites;
  }

  private async loadStations(city: CityCode, payer: Payer, previous = NO_STATIONS): Promise<Read> {
    const reports = await this.tdx.rows(bikeReportsQuery(city), payer);
    if (reports.length === 0) {
      if (previous !== NO_STATIONS) throw emptyAnswer();
      return NO_STATIONS;
    }
    const sites = await this.sites.get(city, payer);
    return new Read(joinBikeStations(sites.value, reports), MAX_AGE_SECONDS);
  }
}
