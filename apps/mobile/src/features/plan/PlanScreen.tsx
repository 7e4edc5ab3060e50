import type { Instant } from '@lailo/transit';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Header, IconButton, Inline, Screen, ScreenControls } from '../../kit/index.ts';
import { DepartureChip } from './form/DepartureChip.tsx';
import { EndPicker } from './form/EndPicker.tsx';
import { EndsCard } from './form/EndsCard.tsx';
import { Shortcuts } from './form/Shortcuts.tsx';
import { TripResults } from './results/TripResults.tsx';
import type { Trip, TripDraft, TripPlace } from './trip.ts';

export type PlanParams = { to: TripPlace } | undefined;

const BLANK: TripDraft = { from: 'here', to: undefined };

export function PlanScreen({
  route: { params },
}: {
  route: { params?: PlanParams };
}): ReactElement {
  const { t } = useWords();
  const [draft, setDraft] = useState(BLANK);
  const [leaveAt, setLeaveAt] = useState<Instant>();
  const [picking, setPicking] = useState<keyof Trip>();
  const { from, to } = draft;

  useEffect(() => {
    if (!params) return;
    setDraft({ ...BLANK, to: params.to });
    setLeaveAt(undefined);
  }, [params]);

  return (
    <Screen
      head={
        <>
          <Header tab title={t('plan.title')}>
            {draft !== BLANK && (
              <IconButton glyph={X} label={t('plan.startOver')} onPress={() => setDraft(BLANK)} />
            )}
          </Header>
          <ScreenControls>
            <EndsCard
              draft={draft}
              onPick={setPicking}
              onSwap={() => setDraft({ from: to, to: from })}
            />
            <Inline>
              <DepartureChip leaveAt={leaveAt} onChange={setLeaveAt} />
            </Inline>
          </ScreenControls>
        </>
      }
    >
      {from && to ? (
        <TripResults trip={{ from, to }} leaveAt={leaveAt} onPick={setPicking} />
      ) : (
        <Shortcuts
          missing={to ? 'from' : 'to'}
          onChange={(changes) => setDraft({ ...draft, ...changes })}
          onPick={setPicking}
        />
      )}
      {picking && (
        <EndPicker
          end={picking}
          onClose={() => setPicking(undefined)}
          onChoose={(end) => {
            setDraft({ ...draft, [picking]: end });
            setPicking(undefined);
          }}
        />
      )}
    </Screen>
  );
}
