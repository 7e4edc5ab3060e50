import { stationBoardSchema } from '@lailo/contract/rail';
import type { RailKind, Station } from '@lailo/transit';
import { stillToLeave, type StationBoard } from '@lailo/transit/rail';
import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useMinute } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Button, Card, EmptyState, ScreenScroll, SegmentBar } from '../../../kit/index.ts';
import { BikesNear } from '../../bikes/BikesNear.tsx';
import { Outside } from '../../outside/Outside.tsx';
import { RailBanners } from '../RailBanners.tsx';
import { Unanswered } from '../Unanswered.tsx';
import { useRail } from '../useRail.ts';
import { DepartingTrain } from './DepartingTrain.tsx';

const BOUNDS = ['north', 'south'] as const;
type Bound = (typeof BOUNDS)[number];

function Departures({ board, bound }: { board: StationBoard; bound: Bound }): ReactElement {
  const { t } = useWords();
  const now = useMinute();
  const rows = stillToLeave(board[bound], board, now).map((row) => (
    <DepartingTrain key={row.train.departsAt + row.train.trainNo} {...row} />
  ));
  if (rows.length === 0) return <EmptyState glyph={Moon} message={t('rail.station.noMore')} />;
  return <Card>{rows}</Card>;
}

export function DepartureBoard({
  kind,
  station,
}: {
  kind: RailKind;
  station: Station;
}): ReactElement {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const enquiry = { kind, stationId: station.id };
  const live = useRail<StationBoard>('/rail/station', stationBoardSchema, enquiry);
  const [chosen, setChosen] = useState<Bound>();
  // At the end of a line, trains leave only one way.
  const bound = chosen ?? (live.data?.north.length === 0 ? 'south' : 'north');

  return (
    <ScreenScroll refresh={live.refresh}>
      <RailBanners kind={kind} live={live} />
      <Button
        look="secondary"
        glyph={Search}
        label={t('rail.station.fromHere')}
        onPress={() => navigate('Rail', { kind, from: station.id })}
      />
      <SegmentBar<Bound>
        options={BOUNDS.map((value) => ({ value, label: t(`rail.station.bounds.${value}`) }))}
        value={bound}
        onChange={setChosen}
      />
      {live.data ? <Departures board={live.data} bound={bound} /> : <Unanswered live={live} />}
      <Outside station={station} />
      <BikesNear position={station} />
    </ScreenScroll>
  );
}
