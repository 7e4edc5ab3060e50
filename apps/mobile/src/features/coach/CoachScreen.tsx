import { serviceDateOf, type LocalDate } from '@lailo/transit';
import type { CoachPair } from '@lailo/transit/coach';
import { useState, type ReactElement } from 'react';
import { useMinute } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Header, Screen, ScreenControls } from '../../kit/index.ts';
import type { ScreenProps } from '../../navigation.tsx';
import { PairCard, PairChips, PairStar, type PairEnd } from '../pairs/index.ts';
import { DateChip } from './DateChip.tsx';
import { Departures } from './Departures.tsx';
import { FirstSteps } from './FirstSteps.tsx';
import { PlacePicker } from './PlacePicker.tsx';
import { coachPairs } from './store.ts';
import { useEnds } from './useEnds.ts';
import { wordPair } from './wording.ts';

export type CoachParams = CoachPair | undefined;

export function CoachScreen({ route: { params } }: ScreenProps<'Coach'>): ReactElement {
  const words = useWords();
  const { t, say } = words;
  const [{ from, to }, setEnds] = useEnds(params);
  const pair = from && to && { from, to };
  const [picking, setPicking] = useState<PairEnd>();
  const today = serviceDateOf(useMinute());
  const [chosenDate, setDate] = useState<LocalDate>();
  const date = chosenDate && chosenDate > today ? chosenDate : today;
  const choosing = {
    onPair: setEnds,
    onPick: setPicking,
    otherPairs: (
      <PairChips<CoachPair>
        store={coachPairs}
        current={pair}
        namesOf={(saved) => wordPair(words, saved)}
        onPick={setEnds}
      />
    ),
  };

  return (
    <Screen
      head={
        <>
          <Header title={t('common.modes.coach')} subtitle={words.day(date)}>
            <DateChip today={today} date={date} onChange={setDate} />
            {pair && <PairStar store={coachPairs} pair={pair} />}
          </Header>
          <ScreenControls>
            <PairCard
              from={from && say(from.name)}
              to={to && say(to.name)}
              onPick={setPicking}
              onSwap={() => setEnds({ from: to, to: from })}
            />
          </ScreenControls>
        </>
      }
    >
      {pair ? (
        <Departures
          key={coachPairs.keyOf(pair)}
          pair={pair}
          date={date}
          onDate={setDate}
          {...choosing}
        />
      ) : (
        <FirstSteps from={from} {...choosing} />
      )}
      {picking && (
        <PlacePicker
          title={t(`coach.pick.${picking}`)}
          onPick={(place) => {
            setEnds({ from, to, [picking]: place });
            setPicking(undefined);
          }}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Screen>
  );
}
