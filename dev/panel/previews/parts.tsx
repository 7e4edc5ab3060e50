import type { Pill } from '@lailo/contract/surfaces';
import { epochSeconds } from '@lailo/transit';
import { isLong } from '@lailo/mobile/src/features/surfaces/frames/shorten.ts';
import type { ReactNode } from 'react';
import { paint } from '../colours.ts';
import { control, useControl } from '../simulation.ts';
import './previews.css';

/** The shared clock, in epoch seconds. */
export function useNow(): number {
  return epochSeconds(useControl(['clock'], () => control.readClock(), 'live')?.now ?? 0);
}

export function frameAt<Frame extends { from: number }>(
  frames: Frame[] | undefined,
  now: number,
): Frame | undefined {
  return frames?.findLast(({ from }) => from <= now) ?? frames?.[0];
}

export function PillView({ pill, look }: { pill: Pill; look: 'badge' | 'time' }): ReactNode {
  const { text, ink, fill } = pill;
  const colours = {
    color: paint(ink),
    borderColor: paint(fill ?? ink),
    background: fill && paint(fill),
  };
  return (
    <b className="dev-pill" data-look={look} data-long={isLong(text)} style={colours}>
      {text}
    </b>
  );
}
