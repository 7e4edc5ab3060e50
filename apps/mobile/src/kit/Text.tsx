import { useContext, type ReactElement } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  gap,
  MAX_TEXT_SCALE,
  MAX_TITLE_SCALE,
  themed,
  typeScale,
  type Colour,
} from '../theme/index.ts';
import { TypesetterContext } from './typesetter.ts';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  bold?: boolean;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  bold,
  centred,
  style,
  ...props
}: TextProps): ReactElement {
  const { Text: NativeText } = useContext(TypesetterContext);
  const ink = useInks()[colour];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : MAX_TEXT_SCALE}
      {...props}
      style={[
        styles.base,
        styles[variant],
        ink,
        bold && styles.bold,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" colour="muted" {...props} />;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Caption role="heading" aria-level={2} bold style={styles.section}>
      {children}
    </Caption>
  );
}

const useInks = themed((palette) =>
  Object.fromEntries(Object.entries(palette).map(([colour, color]) => [colour, { color }])),
);

const styles = StyleSheet.create({
  ...typeScale,
  base: { fontVariant: ['tabular-nums'], flexShrink: 1, minWidth: 0 },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
  section: { letterSpacing: 1, textTransform: 'uppercase', paddingHorizontal: gap.xs },
});
