import type { WatchKind } from '@lailo/transit/reminders';
import type { ArrivalsService } from '../../arrivals/arrivals.service.ts';
import { Groups } from '../groups.ts';
import type { Watch } from '../watch.ts';

/** Every running watch. A route is polled for as long as it has one. */
export class Watchlist {
  private readonly byKey = new Map<string, Watch>();
  private readonly byOwner = new Groups<Watch>();
  private readonly byRoute = new Groups<Watch>();

  constructor(private readonly arrivals: ArrivalsService) {}

  get size(): number {
    return this.byKey.size;
  }

  all(): Iterable<Watch> {
    return this.byKey.values();
  }

  get(key: string): Watch | undefined {
    return this.byKey.get(key);
  }

  ownedBy(owner: string, kind: WatchKind): Watch[] {
    return [...this.byOwner.of(owner)].filter((watch) => watch.kind === kind);
  }

  routeIds(): string[] {
    return this.byRoute.names();
  }

  onRoute(routeId: string): Iterable<Watch> {
    return this.byRoute.of(routeId);
  }

  add(watch: Watch): void {
    const { key, owner, routeId } = watch;
    this.byKey.set(key, watch);
    this.byOwner.add(owner, watch);
    this.byRoute.add(routeId, watch);
    this.arrivals.hold(watch);
  }

  remove(watch: Watch): void {
    const { key, owner, routeId } = watch;
    this.byKey.delete(key);
    this.byOwner.delete(owner, watch);
    this.byRoute.delete(routeId, watch);
    this.arrivals.release(watch);
  }
}
