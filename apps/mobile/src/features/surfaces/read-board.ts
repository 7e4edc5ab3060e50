import { formatLink } from '@lailo/contract';
import type { Pill } from '@lailo/contract/surfaces';
import { servicesAtStops, type Bundle } from '@lailo/network';
import { callKey, compareServices, type Route, type StopService } from '@lailo/transit';
import { isStillMarked, servicesOfFavourite, type Favourite } from '@lailo/transit/favourites';
import { currentWords, type Words } from '../../i18n/useWords.ts';
import { storesLoaded } from '../../storage/stored.ts';
import { colourOfRoute, inkOn } from '../../theme/line-colours.ts';
import { useFavourites } from '../favourites/store.ts';
import { READING_WORDS, TIME_SLOT, type Board, type ReadingWords } from './frames/board.ts';

export type Audience = 'widget' | 'watch';

async function favouritesFor(audience: Audience): Promise<Favourite[]> {
  await storesLoaded();
  const { items } = useFavourites.getState();
  return items.filter(({ pinnedToWidget }) => pinnedToWidget || audience === 'watch');
}

/** Sorted, so that a request says nothing of the rider's own order. */
export async function stopIdsFor(audience: Audience): Promise<string[]> {
  const favourites = await favouritesFor(audience);
  return [...new Set(favourites.map(({ stop }) => stop.id))].sort();
}

function badgeOf({ say }: Words, route: Route): Pill {
  const text = route.line?.code ?? say(route.name);
  if (route.mode === 'coach') return { text, ink: 'card', fill: 'text' };
  const fill = colourOfRoute(route);
  return fill ? { text, ink: inkOn(fill), fill } : { text, ink: 'text' };
}

/** With so few rows, none goes to a bus that only sets down, unless nothing else calls. */
function worthARow(favourite: Favourite, services: StopService[]): StopService[] {
  const calling = services.filter(({ stop }) => isStillMarked(favourite.stop, stop));
  const chosen = servicesOfFavourite(favourite, calling).sort(compareServices(() => 0));
  const boardable = chosen.filter(({ boarding }) => boarding !== 'alightOnly');
  return boardable.length > 0 ? boardable : chosen;
}

function wordStop(words: Words, { id, stop }: Favourite, rows: StopService[]): Board['stops'][0] {
  const { t, say } = words;
  return {
    id,
    name: say(stop.name),
    ...(stop.heading && { side: t(`common.headings.${stop.heading}`) }),
    ...(rows.length > 0
      ? { url: formatLink({ to: 'stop', id: stop.id }) }
      : { url: formatLink({ to: 'favourites' }), notice: t('surfaces.stopGone') }),
    rows: rows.map((service) => ({
      id: callKey(service),
      badge: badgeOf(words, service.route),
      headsign: service.terminates
        ? t('arrivals.terminates')
        : t('common.towards', { place: say(service.headsign) }),
    })),
  };
}

export async function readBoard(bundle: Bundle, audience: Audience): Promise<Board> {
  const favourites = await favouritesFor(audience);
  const stopIds = favourites.map(({ stop }) => stop.id);
  const services = stopIds.length > 0 ? await servicesAtStops(bundle, stopIds) : [];
  const words = currentWords();
  const { t } = words;
  const readings = READING_WORDS.map((key) => [key, t(`surfaces.readings.${key}`)]);
  return {
    stops: favourites.map((each) => wordStop(words, each, worthARow(each, services))),
    url: formatLink({ to: 'nearby' }),
    words: {
      ...(Object.fromEntries(readings) as ReadingWords),
      updated: t('surfaces.updated', { time: TIME_SLOT }),
      noTimes: t('surfaces.noTimes'),
      empty: t(`surfaces.system.${audience === 'widget' ? 'noPins' : 'noFavourites'}`),
    },
  };
}
