import { darkPalette, PaletteContext } from '@lailo/mobile/src/theme/index.ts';
import type { ReactNode } from 'react';
import { usePayloads } from '../../browser/surfaces/payloads.ts';
import { colourVariables } from '../colours.ts';
import { Card } from '../parts.tsx';
import { phoneWindow } from '../phone-frame.ts';
import {
  CountdownBadge,
  CountdownProgress,
  CountdownReading,
  type Countdown,
} from './countdown-parts.tsx';
import './countdown.css';
import { useNow } from './parts.tsx';

function Sizes(countdown: Countdown): ReactNode {
  return (
    <div className="dev-preview dev-countdown" style={colourVariables(darkPalette)}>
      <figure aria-label="Lock screen" className="dev-lock-screen">
        <header className="dev-across">
          <CountdownBadge {...countdown} />
          <span className="dev-two-lines">{countdown.attributes.caption}</span>
          <CountdownReading {...countdown} size={30} />
        </header>
        <CountdownProgress {...countdown} />
      </figure>
      <div className="dev-islands">
        <figure aria-label="Compact island">
          <CountdownBadge {...countdown} />
          <CountdownReading {...countdown} size={15} />
        </figure>
        <figure aria-label="Minimal island">
          <CountdownReading {...countdown} size={11} minimal />
        </figure>
      </div>
      <figure aria-label="Expanded island" className="dev-expanded-island">
        <header className="dev-across">
          <CountdownBadge {...countdown} />
          <CountdownReading {...countdown} size={26} />
        </header>
        <CountdownProgress {...countdown} />
      </figure>
    </div>
  );
}

export function CountdownPreview(): ReactNode {
  const now = useNow();
  const activity = usePayloads((payloads) => payloads.activity);
  return (
    <PaletteContext value={darkPalette}>
      {activity && now > 0 && <Sizes {...activity} now={now} />}
      <Card title="Lock screen and Dynamic Island">
        {activity ? (
          <div className="dev-actions">
            <button onClick={() => phoneWindow()?.surfaces?.dismiss()}>Swipe it away</button>
          </div>
        ) : (
          <p>Tap a stop on any route and start a countdown to see it here.</p>
        )}
      </Card>
    </PaletteContext>
  );
}
