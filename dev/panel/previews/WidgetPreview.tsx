import { parseLink } from '@lailo/contract';
import type { FrameStop } from '@lailo/contract/surfaces';
import { WIDGET_METRICS } from '@lailo/mobile/src/features/surfaces/frames/widget-frame.ts';
import Pin from 'lucide-react-native/icons/pin';
import { useEffect, type ReactNode } from 'react';
import { usePayloads, WIDGET_SIZES, type WidgetFamily } from '../../browser/surfaces/payloads.ts';
import { openInPhone, phoneWindow } from '../phone-frame.ts';
import { frameAt, PillView, useNow } from './parts.tsx';
import './widget.css';

const { padding, heading, row, gap, gutter, footer } = WIDGET_METRICS;

const refresh = (): void => void phoneWindow()?.surfaces?.refreshWidget();
const open = (url: string): void => openInPhone(parseLink(url)!);

function StopCell({ stop }: { stop: FrameStop }): ReactNode {
  return (
    <button className="dev-widget-stop" onClick={() => open(stop.url)}>
      <span className="dev-across" style={{ height: heading }}>
        <strong className="dev-grow">{stop.name}</strong>
        <small>{stop.side}</small>
      </span>
      {stop.notice && <small data-doubt>{stop.notice}</small>}
      {stop.rows.map(({ id, badge, headsign, mark, time }) => (
        <span key={id} className="dev-across" style={{ height: row }}>
          <PillView pill={badge} look="badge" />
          <span className="dev-grow">{headsign}</span>
          {mark && <small className="dev-widget-mark">{mark}</small>}
          <PillView pill={time} look="time" />
        </span>
      ))}
    </button>
  );
}

function StopLine({ stop }: { stop: FrameStop }): ReactNode {
  const [next] = stop.rows;
  return (
    <button className="dev-widget-line dev-across" onClick={() => open(stop.url)}>
      <span className="dev-grow">
        <small className="dev-clipped">{stop.name}</small>
        <small className="dev-clipped" data-doubt={!next}>
          <strong>{next?.badge.text}</strong> {stop.notice ?? <i>{next?.mark}</i>}
        </small>
      </span>
      {next && <PillView pill={next.time} look="time" />}
    </button>
  );
}

function Widget({ family, now }: { family: WidgetFamily; now: number }): ReactNode {
  const frames = usePayloads(({ widgets }) => widgets?.[family].frames);
  const frame = frameAt(frames, now);
  const Stop = frame?.compact ? StopLine : StopCell;
  return (
    <figure
      className="dev-widget"
      aria-label={`${family} widget`}
      style={{ ...WIDGET_SIZES[family], padding }}
    >
      {frame?.notice ? (
        <button className="dev-widget-notice" onClick={() => open(frame.url)}>
          <Pin size={24} color="var(--brand)" />
          {frame.notice}
        </button>
      ) : (
        <>
          <div className="dev-widget-lines" style={{ gap: frame?.compact ? 0 : gap }}>
            {frame?.lines.map((line, index) => (
              <div key={index} style={{ gap: gutter }}>
                {line.map((stop) => (
                  <Stop key={stop.id} stop={stop} />
                ))}
              </div>
            ))}
          </div>
          <small data-doubt={frame?.stale} style={{ height: footer }}>
            {frame?.footer}
          </small>
        </>
      )}
    </figure>
  );
}

export function WidgetPreview(): ReactNode {
  const now = useNow();
  const isDue = usePayloads(({ widgets }) => !!widgets && widgets.small.reloadAt <= now);
  useEffect(() => {
    if (isDue) refresh();
  }, [isDue, now]);

  return (
    <section className="dev-preview dev-widgets" aria-label="Widget preview">
      <Widget family="small" now={now} />
      <div className="dev-card">
        <p>A phone refreshes these about every 15 minutes.</p>
        <div className="dev-actions">
          <button onClick={refresh}>Refresh now</button>
        </div>
      </div>
      <Widget family="medium" now={now} />
      <Widget family="large" now={now} />
    </section>
  );
}
