import { dateOf } from '@lailo/transit';
import { RAIL_KINDS, type PairDraft, type RailStations } from '@lailo/transit/rail';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useState, type ReactElement } from 'react';
import { useClock } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import {
  Button,
  EmptyState,
  Header,
  Screen,
  ScreenControls,
  ScreenScroll,
  SegmentBar,
} from '../../../kit/index.ts';
import type { ScreenProps } from '../../../navigation.tsx';
import { PairCard, PairChips, PairStar, type PairEnd } from '../../pairs/index.ts';
import { MainStations } from '../picker/MainStations.tsx';
import { StationPicker } from '../picker/StationPicker.tsx';
import { railPairs } from '../saved.ts';
import { JourneyList } from './JourneyList.tsx';
import { useChosenPair } from './useChosenPair.ts';

interface PairEnquiryProps {
  screen: ScreenProps<'Rail'>;
  stations: RailStations;
}

export function PairEnquiry({ screen, stations }: PairEnquiryProps): ReactElement {
  const { t, say, dotted, day } = useWords();
  const today = useClock(dateOf);
  const { draft, pair, gap, choose, switchTo } = useChosenPair(screen, stations);
  const [picking, setPicking] = useState<PairEnd>();

  function nameOf(ends: PairDraft, end: PairEnd): string | undefined {
    const station = stations[ends.kind].get(ends[end] ?? '');
    return station && say(station.name);
  }

  const otherPairs = (
    <PairChips
      store={railPairs}
      current={pair}
      namesOf={(saved) => {
        const [from, to] = [nameOf(saved, 'from'), nameOf(saved, 'to')];
        return saved.kind === draft.kind && from && to ? { from, to } : undefined;
      }}
      onPick={choose}
    />
  );

  return (
    <Screen
      head={
        <>
          <Header title={t('rail.title')} subtitle={dotted(t('pairs.today'), day(today))}>
            {pair && <PairStar store={railPairs} pair={pair} />}
          </Header>
          <ScreenControls>
            <SegmentBar
              options={RAIL_KINDS.map((value) => ({ value, label: t(`common.modes.${value}`) }))}
              value={draft.kind}
              onChange={switchTo}
            />
            <PairCard
              from={nameOf(draft, 'from')}
              to={nameOf(draft, 'to')}
              onPick={setPicking}
              onSwap={() => choose({ kind: draft.kind, from: draft.to, to: draft.from })}
            />
          </ScreenControls>
        </>
      }
    >
      {pair && <JourneyList key={pair.kind} pair={pair} header={otherPairs} />}
      {gap && (
        <ScreenScroll>
          {otherPairs}
          <EmptyState glyph={TrainFront} message={t(`rail.${gap.reason}`)}>
            <Button label={t(`rail.picker.${gap.end}`)} onPress={() => setPicking(gap.end)} />
          </EmptyState>
          <MainStations
            kind={draft.kind}
            except={[draft.from, draft.to]}
            onPick={({ id }) => choose({ ...draft, [gap.end]: id })}
          />
        </ScreenScroll>
      )}
      {picking && (
        <StationPicker
          title={t(`rail.picker.${picking}`)}
          kind={draft.kind}
          stations={stations[draft.kind]}
          onClose={() => setPicking(undefined)}
          onPick={({ id }) => {
            choose({ ...draft, [picking]: id });
            setPicking(undefined);
          }}
        />
      )}
    </Screen>
  );
}
