import type { FrameStop } from '@lailo/contract/surfaces';
import { wordsIn } from '@lailo/mobile/src/i18n/useWords.ts';
import { darkPalette } from '@lailo/mobile/src/theme/palette.ts';
import { SECOND } from '@lailo/transit';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { usePayloads } from '../../browser/surfaces/payloads.ts';
import { colourVariables } from '../colours.ts';
import { Card, Choice } from '../parts.tsx';
import { phoneWindow } from '../phone-frame.ts';
import { frameAt, PillView, useNow } from './parts.tsx';
import './watch.css';

const ASKS_EVERY = 20 * SECOND;
const DISTANCES: [boolean, string][] = [
  [true, 'Near'],
  [false, 'Away'],
];

const ask = (): void => void phoneWindow()?.surfaces?.refreshWatch();

function StopCard({ stop }: { stop: FrameStop }): ReactNode {
  return (
    <article>
      <strong className="dev-two-lines">{stop.name}</strong>
      {stop.notice && <span data-doubt>{stop.notice}</span>}
      {stop.rows.map(({ id, badge, headsign, mark, time }) => (
        <div key={id}>
          <div className="dev-across">
            <PillView pill={badge} look="badge" />
            <PillView pill={time} look="time" />
          </div>
          <div className="dev-across">
            <span className="dev-grow">{headsign}</span>
            {mark}
          </div>
        </div>
      ))}
    </article>
  );
}

export function WatchPreview(): ReactNode {
  const [inReach, setInReach] = useState(true);
  const payload = usePayloads(({ watch }) => watch);
  const frame = frameAt(payload?.frames, useNow());
  const { t } = wordsIn[payload?.language ?? 'en'];

  useEffect(() => {
    if (!inReach) return;
    ask();
    const timer = setInterval(ask, ASKS_EVERY);
    return () => clearInterval(timer);
  }, [inReach]);

  return (
    <>
      <figure
        className="dev-preview dev-watch"
        aria-label="Watch"
        style={colourVariables(darkPalette)}
      >
        <header className="dev-across">
          <strong>{t('surfaces.system.favourites')}</strong>
          <button aria-label={t('surfaces.system.refresh')} onClick={() => inReach && ask()}>
            <RotateCw size={16} color="var(--text)" />
          </button>
        </header>
        {!inReach && <article data-doubt>{t('surfaces.system.outOfReach')}</article>}
        <span data-doubt={frame?.stale}>{frame?.notice ?? frame?.footer}</span>
        {frame?.stops.map((stop) => (
          <StopCard key={stop.id} stop={stop} />
        ))}
      </figure>
      <Card title="Apple Watch">
        <Choice label="The phone is" value={inReach} options={DISTANCES} onChange={setInReach} />
      </Card>
    </>
  );
}
