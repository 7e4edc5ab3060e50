import { COUNTDOWN_BASIS, COUNTDOWN_PHASE } from '@lailo/contract/reminders';
import { formatClock, SECOND } from '@lailo/transit';
import { ApproachLine } from '@lailo/mobile/src/features/reminders/ApproachLine.tsx';
import { widthInDigits } from '@lailo/mobile/src/kit/text-width.ts';
import Bus from 'lucide-react-native/icons/bus';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { Activity } from '../../browser/surfaces/payloads.ts';
import { paint } from '../colours.ts';
import { PillView } from './parts.tsx';

// Each of these follows the view of its name in apps/mobile/targets/widget/countdown.

export interface Countdown extends Activity {
  now: number;
}

type Reading = [text: string, colour: string, symbol?: typeof Bus];

function read({ attributes, content, staleAt, now }: Countdown): Reading {
  const { words } = attributes;
  const { phase, basis, dueAt, minutes } = content;
  if (phase === COUNTDOWN_PHASE.arrived) return [words.arrived, 'arriving', Check];
  if (phase === COUNTDOWN_PHASE.stopped) return [words.stopped, 'muted', X];
  if (dueAt === undefined) return ['—', 'muted'];
  if (now >= staleAt || basis !== COUNTDOWN_BASIS.live)
    return [formatClock(dueAt * SECOND), 'muted'];
  if (minutes === 0) return [words.arriving, 'arriving', Bus];
  const left = Math.max(dueAt - now, 0);
  const timer = `${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`;
  return [timer, content.lastBus ? 'lastBus' : 'brand'];
}

function doubtOf({ attributes: { words }, content, staleAt, now }: Countdown): string | undefined {
  if (content.phase !== COUNTDOWN_PHASE.running) return undefined;
  if (now >= staleAt) return words.stale;
  if (content.basis === COUNTDOWN_BASIS.scheduled) return words.scheduled;
  return content.basis === COUNTDOWN_BASIS.lost ? words.lost : undefined;
}

interface ReadingProps extends Countdown {
  size: number;
  minimal?: boolean;
}

export function CountdownReading({ size, minimal, ...countdown }: ReadingProps): ReactNode {
  const [text, colour, Glyph] = read(countdown);
  if (minimal && Glyph) return <Glyph size={16} color={paint(colour)} aria-label={text} />;
  const fontSize = size * Math.min(1, 6 / widthInDigits(text));
  const textAlign = minimal ? 'center' : 'end';
  return (
    <b style={{ flex: 'none', width: size * 3.2, fontSize, textAlign, color: paint(colour) }}>
      {text}
    </b>
  );
}

export function CountdownBadge({ attributes, content }: Countdown): ReactNode {
  const fill = content.lastBus ? 'lastBus' : 'sign';
  return <PillView pill={{ text: attributes.route, ink: 'onSign', fill }} look="badge" />;
}

export function CountdownProgress(countdown: Countdown): ReactNode {
  const { stop, words } = countdown.attributes;
  const { stops = null, lastBus } = countdown.content;
  const tag = { text: words.lastBus, ink: 'lastBus', fill: 'lastBusTint' };
  return (
    <footer>
      <strong className="dev-clipped">{stop}</strong>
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
