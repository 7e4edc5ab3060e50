import { COUNTDOWN_BASIS, COUNTDOWN_PHASE } from '@lailo/contract/reminders';
import { formatClock, SECOND } from '@lailo/transit';
import { ApproachLine } from '@lailo/mobile/src/features/reminders/ApproachLine.tsx';
import type { ReactNode } from 'react';
import type { Activity } from '../../browser/surfaces/payloads.ts';
import { paint } from '../colours.ts';
import { PillView } from './parts.tsx';

// Each of these follows the view of its name in apps/mobile/targets/widget/countdown.

export interface Countdown extends Activity {
  now: number;
}

function read({ attributes, content, staleAt, now }: Countdown): [text: string, colour: string] {
  const { words } = attributes;
  const { phase, basis, dueAt, minutes } = content;
  if (phase === COUNTDOWN_PHASE.arrived) return [words.arrived, 'arriving'];
  if (phase === COUNTDOWN_PHASE.stopped) return [words.stopped, 'muted'];
  if (dueAt === undefined) return ['—', 'muted'];
  if (now >= staleAt || basis !== COUNTDOWN_BASIS.live)
    return [formatClock(dueAt * SECOND), 'muted'];
  if (minutes === 0) return [words.arriving, 'arriving'];
  const left = Math.max(dueAt - now, 0);
  return [`${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`, 'brand'];
}

function doubtOf({ attributes: { words }, content, staleAt, now }: Countdown): string | undefined {
  if (now >= staleAt) return words.stale;
  if (content.basis === COUNTDOWN_BASIS.scheduled) return words.scheduled;
  return content.basis === COUNTDOWN_BASIS.lost ? words.lost : undefined;
}

export function CountdownReading({ size, ...countdown }: Countdown & { size: number }): ReactNode {
  const [text, colour] = read(countdown);
  return <b style={{ fontSize: size, color: paint(colour) }}>{text}</b>;
}

export function CountdownBadge({ attributes, content }: Countdown): ReactNode {
  const fill = content.lastBus ? 'lastBus' : 'sign';
  return <PillView pill={{ text: attributes.route, ink: 'onSign', fill }} look="badge" />;
}

export function CountdownPlace({ attributes }: Countdown): ReactNode {
  return (
    <div className="dev-grow">
      <strong className="dev-clipped">{attributes.stop}</strong>
      {attributes.caption}
    </div>
  );
}

export function CountdownProgress(countdown: Countdown): ReactNode {
  const { words } = countdown.attributes;
  const { stops = null, lastBus } = countdown.content;
  const tag = { text: words.lastBus, ink: 'lastBus', fill: 'lastBusTint' };
  return (
    <footer>
      <div className="dev-across" style={{ opacity: countdown.now >= countdown.staleAt ? 0.4 : 1 }}>
        <ApproachLine stops={stops} />
      </div>
      <div className="dev-across">
        {!!lastBus && <PillView pill={tag} look="badge" />}
        <span className="dev-grow">
          {!!stops && (stops === 1 ? words.oneStop : words.manyStops.replace('%d', `${stops}`))}
        </span>
        <span data-doubt>{doubtOf(countdown)}</span>
      </div>
    </footer>
  );
}
