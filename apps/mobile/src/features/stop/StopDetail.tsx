import type { Side } from '@lailo/network/sides';
import { callKey, type StopService } from '@lailo/transit';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import {
  CardSlice,
  Header,
  LiveBanner,
  PullToRefresh,
  Screen,
  ScreenControls,
  ScrollingHead,
  useListPadding,
} from '../../kit/index.ts';
import { OutdatedBanner } from '../arrivals/OutdatedBanner.tsx';
import { ServiceRow } from '../arrivals/ServiceRow.tsx';
import { UpdatedAgo } from '../arrivals/UpdatedAgo.tsx';
import { useArrivalOrder } from '../arrivals/useArrivalOrder.ts';
import { useStopEtas } from '../arrivals/useArrivals.ts';
import { FavouriteStopButton, PinStopButton } from '../favourites/FavouriteButtons.tsx';
import { ReminderBell } from '../reminders/ReminderBell.tsx';
import { SideHeading, wordSide } from './SideHeading.tsx';

type Item = { side: Side } | { service: StopService; first: boolean; last: boolean };

// When the first ETAs sort the rows, the list should stay at the top and not follow a row.
const STAY_PUT = { disabled: true };

export function StopDetail({ tapped, sides }: { tapped: Side; sides: Side[] }): ReactElement {
  const words = useWords();
  const places = usePlaceNames();
  const live = useStopEtas(sides.map((side) => side.stop.id));
  const { sort, refresh } = useArrivalOrder(live);
  const outdated = live.status === 'ready' && !live.data?.size;

  const items = useMemo(
    () =>
      sides.flatMap((side): Item[] => [
        ...(side === tapped ? [] : [{ side }]),
        ...sort(side.services).map((service, index, all) => ({
          service,
          first: index === 0,
          last: index === all.length - 1,
        })),
      ]),
    [sides, sort, tapped],
  );

  function renderItem({ item }: { item: Item }): ReactElement {
    if ('side' in item) return <SideHeading side={item.side} />;
    return (
      <CardSlice first={item.first} last={item.last}>
        <ServiceRow
          service={item.service}
          eta={live.data?.get(callKey(item.service))}
          loading={live.status === 'loading'}
          Action={ReminderBell}
        />
      </CardSlice>
    );
  }

  return (
    <Screen
      head={
        <>
          <Header
            title={words.say(tapped.stop.name)}
            subtitle={words.dotted(wordSide(words, tapped), places.district(tapped.stop))}
          >
            <PinStopButton stop={tapped.stop} />
            <FavouriteStopButton stop={tapped.stop} />
          </Header>
          <ScreenControls>
            <LiveBanner live={live} />
            {outdated && <OutdatedBanner />}
          </ScreenControls>
        </>
      }
    >
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => ('side' in item ? item.side.stop.id : callKey(item.service))}
        getItemType={(item) => ('side' in item ? 'side' : 'service')}
        maintainVisibleContentPosition={STAY_PUT}
        contentContainerStyle={useListPadding()}
        refreshControl={<PullToRefresh refresh={refresh} />}
        ListHeaderComponent={ScrollingHead}
        ListFooterComponent={<UpdatedAgo etas={live.data} />}
      />
    </Screen>
  );
}
