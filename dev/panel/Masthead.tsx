import { MARK_GROUND, drawMark } from '@lailo/mobile/src/theme/mark.ts';
import type { ReactNode } from 'react';
import { useIsSimulated } from './simulation.ts';

const MARK = `data:image/svg+xml,${encodeURIComponent(drawMark({ ground: MARK_GROUND }))}`;

export function Masthead(): ReactNode {
  return (
    <header className="dev-masthead">
      <h1>
        <img src={MARK} alt="" />
        來囉 <small>LAILO</small>
      </h1>
      <p>All of Taiwan’s public transport in one phone app. No ads, account or tracking.</p>
      <p className="dev-notice">
        {useIsSimulated()
          ? 'The app and its relay are real. Buses, trains and bikes are simulated, so don’t catch one by these times.'
          : 'Live data comes from TDX, and each refresh spends your account’s points.'}
      </p>
    </header>
  );
}
