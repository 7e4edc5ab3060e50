import type { Label, Point } from '@lailo/transit/metro';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text } from 'react-native-svg';

/** From the middle of a line of text down to its baseline, in ems. */
const BASELINE = 0.36;
const SYSTEM_FONT = Platform.select({ ios: 'System', default: 'sans-serif' });

interface LetteredProps extends Point {
  size: number;
  ink: string;
  bold?: boolean;
  align?: Label['align'];
  children: string;
}

/** One line of text in a drawing, with its middle at `y`. */
export function Lettered(props: LetteredProps): ReactElement {
  const { x, y, size, ink, bold = true, align = 'middle', children } = props;
  return (
    <Text
      x={x}
      y={y + size * BASELINE}
      fill={ink}
      fontFamily={SYSTEM_FONT}
      fontSize={size}
      fontWeight={bold ? '700' : '400'}
      textAnchor={align}
    >
      {children}
    </Text>
  );
}
