import type { Pill } from '@lailo/contract/surfaces';
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { isLong } from '../../../features/surfaces/frames/shorten.ts';
import { WIDGET_METRICS } from '../../../features/surfaces/frames/widget-frame.ts';
import { corner } from '../../../theme/metrics.ts';
import type { Colour, Palette } from '../../../theme/palette.ts';

/** The widget's library calls components without React, so there is no context to read. */
export interface Painted {
  palette: Palette;
}

export function paint(palette: Palette, colour: string): HexColor {
  return (palette[colour as Colour] ?? colour) as HexColor;
}

interface LabelProps extends Painted {
  text: string;
  size: number;
  colour?: string;
  bold?: boolean;
}

export function Label({ text, size, colour = 'muted', bold, palette }: LabelProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={text.split('\n').length}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize: size, fontWeight: bold ? '700' : '400', color: paint(palette, colour) }}
    />
  );
}

interface PillViewProps extends Painted {
  pill: Pill;
  look: 'badge' | 'time';
}

export function PillView({ pill, look, palette }: PillViewProps): ReactElement {
  const { text, ink, fill } = pill;
  const long = isLong(text);
  return (
    <FlexWidget
      style={{
        height: WIDGET_METRICS.row - 3,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: long ? 5 : 6,
        borderRadius: look === 'badge' ? corner.badge : corner.control,
        borderWidth: 1,
        borderColor: paint(palette, fill ?? ink),
        backgroundColor: paint(palette, fill ?? 'card'),
      }}
    >
      <Label text={text} size={long ? 10 : 13} colour={ink} bold palette={palette} />
    </FlexWidget>
  );
}
