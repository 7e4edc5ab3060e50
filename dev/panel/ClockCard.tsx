import { DAY, MINUTE, dateOf, formatMinutes, instantAt, type Instant } from '@lailo/transit';
import type { ReactNode } from 'react';
import { Card } from './parts.tsx';
import { control, useControl } from './simulation.ts';

const TIMES_OF_DAY = [8 * 60, 18 * 60, 22 * 60 + 45, 23 * 60 + 50];
const SKIP_MINUTES = 5;

const IN_TAIWAN = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Taipei',
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
});

/** The clock only goes forward, as the relay and the app expect of time. */
function nextTimeOfDay(minutes: number, now: Instant): Instant {
  const today = instantAt(dateOf(now), minutes);
  return today > now ? today : today + DAY;
}

export function ClockCard(): ReactNode {
  const now = useControl(['clock'], () => control.readClock(), 'live')?.now;

  return (
    <Card title="Clock" reading={now ? IN_TAIWAN.format(now) : undefined}>
      <div className="dev-actions">
        <button onClick={() => control.advanceClock(SKIP_MINUTES * MINUTE)}>
          +{SKIP_MINUTES} min
        </button>
        {TIMES_OF_DAY.map((minutes) => (
          <button
            key={minutes}
            onClick={() => now && control.setClock(nextTimeOfDay(minutes, now))}
          >
            {formatMinutes(minutes)}
          </button>
        ))}
      </div>
    </Card>
  );
}
