import { useMemo, useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { useCramped, useLargeText, useTextScale } from '../../kit/index.ts';
import { TOUCH_SIZE } from '../../theme/index.ts';
import { ListTitle } from './ListTitle.tsx';
import { CHIPS_HEIGHT, MapControls } from './MapControls.tsx';
import { NearbyList } from './NearbyList.tsx';
import { NearbyMap } from './NearbyMap.tsx';
import { HANDLE_HEIGHT, NearbySheet, type SheetLevel } from './NearbySheet.tsx';
import { wordRadius } from './NothingNearby.tsx';
import { useNearby } from './useNearby.ts';
import { useSelection } from './useSelection.ts';
import type { Viewpoint } from './useViewpoint.ts';
import { WherePrompt } from './WherePrompt.tsx';

/** Shows the heading of the selected card. */
const LOW_HEIGHT = HANDLE_HEIGHT + TOUCH_SIZE + 12;
const LIST_SHARE = 0.54;
const LARGE_LIST_SHARE = 0.68;
const PROMPT_SHARE = 0.74;
/** A larger title would reach the sheet's grip. */
const LARGEST_ON_HANDLE = 1.3;

export function MapAndList({
  viewpoint,
  height,
}: {
  viewpoint: Viewpoint;
  height: number;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { centre, pin, obstacle } = viewpoint;
  const nearby = useNearby(centre);
  const selection = useSelection(nearby, pin);
  const [level, setLevel] = useState<SheetLevel>('half');
  const cramped = useCramped();
  const onHandle = useTextScale() <= LARGEST_ON_HANDLE && !cramped;
  const listShare = useLargeText() ? LARGE_LIST_SHARE : LIST_SHARE;
  const half = Math.round(height * (obstacle ? PROMPT_SHARE : listShare));
  const heights = useMemo(() => ({ low: LOW_HEIGHT, half, full: height }), [half, height]);
  const covered = Math.min(heights[level], half);

  const caption =
    nearby.surroundings &&
    words.dotted(
      pin?.name ?? t(pin ? 'nearby.mapCentre' : 'nearby.here'),
      t('nearby.within', { distance: wordRadius(words, nearby.surroundings.metres) }),
    );
  const { bikesOnly } = nearby;
  const bikeFilter = {
    label: t(bikesOnly ? 'nearby.bikes.notOnly' : 'nearby.bikes.only'),
    onPress: () => nearby.setBikesOnly(!bikesOnly),
  };
  const title = (
    <ListTitle
      caption={caption ?? ''}
      filter={bikesOnly === undefined ? undefined : bikeFilter}
      onHandle={onHandle}
    />
  );

  return (
    <>
      <NearbyMap
        viewpoint={viewpoint}
        nearby={nearby}
        height={height}
        inset={{ top: CHIPS_HEIGHT, bottom: covered }}
        selected={selection.key}
        onSelect={(key) => {
          setLevel('half');
          selection.reveal(key);
        }}
      />
      <MapControls viewpoint={viewpoint} covered={covered} />
      <NearbySheet heights={heights} title={onHandle && title} level={level} onLevel={setLevel}>
        {obstacle ? (
          <WherePrompt
            obstacle={obstacle}
            onPlace={viewpoint.goTo}
            hidden={height - heights[level]}
          />
        ) : (
          <NearbyList
            nearby={nearby}
            selection={selection}
            title={!onHandle && title}
            onWiden={() => {
              nearby.widen();
              viewpoint.reframe();
            }}
            tail={level === 'full' ? 0 : height - LOW_HEIGHT}
          />
        )}
      </NearbySheet>
    </>
  );
}
