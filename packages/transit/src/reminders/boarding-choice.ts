import { dueAt, type Eta, type NoServiceReason } from '../live.ts';
import { MINUTE, type Instant } from '../time.ts';
import { LEADS, REMINDER_LIFE, type Lead } from './model.ts';

const USUAL_LEAD: Lead = 5;

export interface BusChoice {
  /** Null while nothing says when it will come. */
  dueAt: Instant | null;
  /** The leads that still lie ahead. */
  leads: Lead[];
}

export type BoardingRefusal = NoServiceReason | 'noService' | 'tooFar' | 'alightOnly' | 'departed';

export type BoardingChoice =
  | { refusal: BoardingRefusal }
  | {
      refusal?: undefined;
      next: BusChoice;
      /** Offered once the next bus is nearer than some lead, unless it is the last. */
      following: BusChoice | null;
      /** Null when the bus is too near for every lead and none follows. */
      preselected: { leadMin: Lead; following: boolean } | null;
    };

export interface BoardingQuestion {
  eta: Eta | undefined;
  /** The timetabled departure that was tapped, if the rider isn't waiting for the next bus. */
  departure?: Instant | undefined;
  /** No stop can be reached from here. */
  alightOnly?: boolean;
  /** The lead that the rider chose last time. */
  usualLead?: Lead | undefined;
}

/** A reminder set now would expire before then. */
export function isTooFarOff(due: Instant, now: Instant): boolean {
  return due - now > REMINDER_LIFE;
}

/** What the reminder sheet can offer at a stop. */
export function boardingChoice(
  { eta, departure, alightOnly, usualLead = USUAL_LEAD }: BoardingQuestion,
  now: Instant,
): BoardingChoice {
  const tapped = departure !== undefined;
  if (alightOnly) return { refusal: 'alightOnly' };
  if (tapped && departure < now) return { refusal: 'departed' };
  if (eta?.status === 'noService' && (!tapped || eta.reason === 'skipped')) {
    return { refusal: eta.reason ?? 'noService' };
  }
  const choiceAt = (due: Instant | undefined): BusChoice => ({
    dueAt: due ?? null,
    leads: LEADS.filter((lead) => due === undefined || due - now > lead * MINUTE),
  });
  const timetabled = eta?.scheduled && Date.parse(eta.scheduled.at);
  const next = choiceAt(departure ?? (eta && dueAt(eta)) ?? timetabled);
  if (next.dueAt !== null && isTooFarOff(next.dueAt, now)) return { refusal: 'tooFar' };

  const isLast = eta?.status === 'lastBus' || eta?.scheduled?.last;
  const following =
    eta && !tapped && !isLast && next.leads.length < LEADS.length
      ? choiceAt(eta.following && dueAt({ ...eta, ...eta.following }))
      : null;
  const { leads } = next.leads.length > 0 || !following ? next : following;
  const leadMin = leads.includes(usualLead) ? usualLead : leads.at(-1);
  return {
    next,
    following,
    preselected: leadMin ? { leadMin, following: next.leads.length === 0 } : null,
  };
}
