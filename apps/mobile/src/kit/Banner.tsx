import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner, gap, tones, TOUCH_SIZE, usePalette, type Tone } from '../theme/index.ts';
import { Icon, type Glyph } from './Icon.tsx';
import { Inline } from './Stack.tsx';
import { Caption, Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

/** A banner often stays put over a list, which needs the room more. */
const MAX_FONT_SCALE = 1.5;

export interface Action {
  label: string;
  onPress(): void;
}

interface BannerProps {
  glyph: Glyph;
  message: string;
  tone?: Tone;
  action?: Action | undefined;
  /** Cuts a long message short, where the action shows the rest. */
  lines?: number;
}

export function Banner({
  glyph,
  message,
  tone = 'soon',
  action,
  lines,
}: BannerProps): ReactElement {
  const { ink, fill } = tones[tone];
  return (
    <Inline role="status" style={[styles.banner, { backgroundColor: usePalette()[fill] }]}>
      <Icon glyph={glyph} size={18} colour={ink} />
      <Caption
        bold
        colour={ink}
        numberOfLines={lines}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Caption>
      {action && (
        <Touchable onPress={action.onPress}>
          <Text
            variant="control"
            colour={ink}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.action}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_SIZE, paddingHorizontal: gap.md, borderRadius: corner.control },
  message: { flex: 1, marginVertical: gap.sm },
  action: { textAlign: 'right', textDecorationLine: 'underline' },
});
