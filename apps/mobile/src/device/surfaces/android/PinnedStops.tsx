import type { WidgetFrame } from '@lailo/contract/surfaces';
import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { WIDGET_METRICS } from '../../../features/surfaces/frames/widget-frame.ts';
import { drawMark, MARK_GROUND } from '../../../theme/mark.ts';
import { corner, gap } from '../../../theme/metrics.ts';
import { Label, paint, type Painted } from './parts.tsx';
import { StopCell, StopLine } from './StopCell.tsx';

const FILL = { width: 'match_parent', height: 'match_parent' } as const;

interface FrameProps extends Painted {
  frame: WidgetFrame;
}

function Invitation({ text, palette }: Painted & { text: string }): ReactElement {
  return (
    <FlexWidget style={{ ...FILL, alignItems: 'center', justifyContent: 'center' }}>
      <SvgWidget
        svg={drawMark({ ground: MARK_GROUND })}
        style={{ width: 36, height: 36, marginBottom: gap.sm }}
      />
      <TextWidget
        text={text}
        style={{ fontSize: 13, textAlign: 'center', color: paint(palette, 'muted') }}
      />
    </FlexWidget>
  );
}

function Stops({ frame, palette }: FrameProps): ReactElement {
  const Stop = frame.compact ? StopLine : StopCell;
  return (
    <FlexWidget style={{ ...FILL, alignItems: 'flex-end' }}>
      {frame.lines.map((line, index) => (
        <FlexWidget
          key={index}
          style={{
            ...FILL,
            height: 0,
            flex: 1,
            flexDirection: 'row',
            flexGap: WIDGET_METRICS.gutter,
          }}
        >
          {line.map((stop) => (
            <Stop key={stop.id} stop={stop} palette={palette} />
          ))}
        </FlexWidget>
      ))}
      <Label
        text={frame.footer}
        size={10}
        colour={frame.stale ? 'soon' : 'muted'}
        palette={palette}
      />
    </FlexWidget>
  );
}

export function PinnedStops({ frame, palette }: FrameProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: frame.url }}
      accessibilityLabel={frame.notice ?? frame.footer}
      style={{
        ...FILL,
        padding: WIDGET_METRICS.padding,
        borderRadius: corner.sheet,
        backgroundColor: paint(palette, 'card'),
      }}
    >
      {frame.notice ? (
        <Invitation text={frame.notice} palette={palette} />
      ) : (
        <Stops frame={frame} palette={palette} />
      )}
    </FlexWidget>
  );
}
