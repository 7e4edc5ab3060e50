import {
  displayArrival,
  formatClock,
  hasLiveFeed,
  isOverForToday,
  toTaipeiIso,
  type ArrivalDisplay,
  type Eta,
  type Instant,
} from '@lailo/transit';
import { boardingChoice, LEADS, type BusChoice, type Lead } from '@lailo/transit/reminders';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';
import { useClock } from '../../../hooks/useClock.ts';
import { useWords, type Words } from '../../../i18n/useWords.ts';
import { Banner, Caption, Icon, SectionTitle, Stack, SwitchRow } from '../../../kit/index.ts';
import { FirstBusBanner } from '../../timetable/FirstBusBanner.tsx';
import { useArmedAt, useHabits } from '../store.ts';
import { forMode } from '../wording.ts';
import { Confirmation } from './Confirmation.tsx';
import { LeadPicker } from './LeadPicker.tsx';
import { callIdOf, wishAt, type Place } from './place.ts';
import { StopLink } from './StopLink.tsx';

interface BoardingFormProps {
  place: Place;
  eta: Eta | undefined;
  departure: Instant | undefined;
  /** Until the ETA is in, the next bus may be too near for the lead on show. */
  loading: boolean;
}

/** Says what the reminder will go by, unless that is the live estimate on show. */
function wordBasis(
  { t }: Words,
  { route }: Place,
  arrival: ArrivalDisplay,
  bus: BusChoice,
  departure?: Instant,
): string | null {
  if (departure !== undefined) {
    const time = formatClock(departure);
    return hasLiveFeed(route)
      ? t('reminders.byDeparture', { time })
      : t('reminders.byPlan', { time, context: route.mode });
  }
  if (arrival.kind === 'minutes' || arrival.kind === 'arriving') return null;
  return t(bus.dueAt ? 'reminders.byTimetable' : 'reminders.noEstimate');
}

export function BoardingForm({ place, eta, departure, loading }: BoardingFormProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const context = place.route.mode;
  const now = useClock((instant) => instant);
  const armed = useArmedAt(callIdOf(place), 'board');
  const habit = useHabits((habits) => habits.leadMin);
  const [usualLead, setUsualLead] = useState<Lead | undefined>(armed?.leadMin ?? habit);
  const [waits, setWaits] = useState<boolean>();

  const alightOnly = place.destinations.length === 0;
  const choice = boardingChoice({ eta, departure, alightOnly, usualLead }, now);
  if (choice.refusal) {
    return (
      <>
        <Banner
          glyph={BellOff}
          message={t(`reminders.refusals.${choice.refusal}`, forMode(context))}
        />
        {isOverForToday(eta) && <FirstBusBanner pattern={place.pattern} call={place.call} />}
        <StopLink stop={place.call.stop} />
      </>
    );
  }

  const { next, following, preselected } = choice;
  const bus = ((waits ?? preselected?.following) && following) || next;
  const leadMin = [usualLead, preselected?.leadMin, bus.leads.at(-1)].find(
    (lead) => lead && bus.leads.includes(lead),
  );
  const leadTitle = t('reminders.leadTitle', { context });
  const passedLead = LEADS.find((lead) => !next.leads.includes(lead));
  const arrival = displayArrival(eta, now);
  const basis = wordBasis(words, place, arrival, next, departure);
  // The ETA speaks of a tapped departure only if that is the one it names.
  const isNext =
    departure === undefined || (arrival.kind === 'scheduled' && arrival.at === departure);

  return (
    <>
      <Stack space="sm">
        <SectionTitle>{leadTitle}</SectionTitle>
        <LeadPicker label={leadTitle} leads={bus.leads} value={leadMin} onChange={setUsualLead} />
        {!!passedLead && (
          <Caption>{t('reminders.nearerThan', { minutes: passedLead, context })}</Caption>
        )}
        {!!basis && <Caption>{basis}</Caption>}
      </Stack>
      {arrival.lastBus && isNext && (
        <Banner tone="lastBus" glyph={Moon} message={t('reminders.lastBus')} />
      )}
      <Confirmation
        place={place}
        disabled={!leadMin || loading}
        wish={{
          ...wishAt(place.route, place),
          type: 'board',
          leadMin,
          following: bus === following || undefined,
          departure: departure === undefined ? undefined : toTaipeiIso(departure),
        }}
      >
        {following && (
          <SwitchRow
            leading={<Icon glyph={SkipForward} />}
            title={t('reminders.waitForFollowing')}
            caption={
              following.dueAt
                ? t('reminders.followingAt', { time: formatClock(following.dueAt) })
                : undefined
            }
            value={bus === following}
            onChange={setWaits}
          />
        )}
      </Confirmation>
    </>
  );
}
