import type { FrameRow, FrameStop } from '@lailo/contract/surfaces';
import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetProps } from 'react-native-android-widget';
import { WIDGET_METRICS } from '../../../features/surfaces/frames/widget-frame.ts';
import { currentWords } from '../../../i18n/useWords.ts';
import { gap } from '../../../theme/metrics.ts';
import { Label, PillView, type Painted } from './parts.tsx';

const ACROSS = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' } as const;
/** Android shares out only what is left over, so a view that is to shrink starts from nothing. */
const GROW = { width: 0, flex: 1 } as const;

function speak({ name, side, notice, rows }: FrameStop): string {
  const spoken = rows.flatMap((row) => [row.badge.text, row.headsign, row.mark, row.time.text]);
  return currentWords().sentence(name, side, notice, ...spoken);
}

function Row({ row, palette }: Painted & { row: FrameRow }): ReactElement {
  return (
    <FlexWidget style={{ ...ACROSS, height: WIDGET_METRICS.row }}>
      <PillView pill={row.badge} look="badge" palette={palette} />
      <FlexWidget style={{ ...GROW, paddingHorizontal: gap.xs }}>
        {!!row.headsign && <Label text={row.headsign} size={12} palette={palette} />}
      </FlexWidget>
      {!!row.mark && (
        <FlexWidget style={{ marginRight: 3 }}>
          <Label text={row.mark} size={row.headsign ? 10 : 9} palette={palette} />
        </FlexWidget>
      )}
      <PillView pill={row.time} look="time" palette={palette} />
    </FlexWidget>
  );
}

type StopProps = Painted & { stop: FrameStop };

function linkTo(stop: FrameStop): FlexWidgetProps {
  return {
    clickAction: 'OPEN_URI',
    clickActionData: { uri: stop.url },
    accessibilityLabel: speak(stop),
  };
}

/** A stop in the height of one row: its name over the next route, beside that route's time. */
export function StopLine({ stop, palette }: StopProps): ReactElement {
  const [next] = stop.rows;
  const route = currentWords().dotted(next?.badge.text, next?.mark);
  return (
    <FlexWidget {...linkTo(stop)} style={{ ...ACROSS, ...GROW, height: 'match_parent' }}>
      <FlexWidget style={GROW}>
        <Label text={stop.name} size={10} palette={palette} />
        {!!stop.notice && <Label text={stop.notice} size={10} colour="soon" palette={palette} />}
        {next && <Label text={route} size={10} colour="text" bold palette={palette} />}
      </FlexWidget>
      {next && <PillView pill={next.time} look="time" palette={palette} />}
    </FlexWidget>
  );
}

export function StopCell({ stop, palette }: StopProps): ReactElement {
  return (
    <FlexWidget {...linkTo(stop)} style={{ ...GROW, height: 'match_parent' }}>
      <FlexWidget style={{ ...ACROSS, height: WIDGET_METRICS.heading }}>
        <FlexWidget style={GROW}>
          <Label text={stop.name} size={13} colour="text" bold palette={palette} />
        </FlexWidget>
        {!!stop.side && <Label text={stop.side} size={10} palette={palette} />}
      </FlexWidget>
      {!!stop.notice && <Label text={stop.notice} size={11} colour="soon" palette={palette} />}
      {stop.rows.map((row) => (
        <Row key={row.id} row={row} palette={palette} />
      ))}
    </FlexWidget>
  );
}
