import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner, gap, tones, TOUCH_SIZE, usePalette, type Tone } from '../theme/index.ts';
import { Icon, type Glyph } from './Icon.tsx';
import { Inline } from './Stack.tsx';
import { Caption, Text } from './Text.tsx';
import { useLargeText } from './TextWindow.tsx';
import { Touchable } from './Touchable.tsx';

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
  const wraps = useLargeText() && !!action;
  return (
    <Inline
      role="status"
      wrap={wraps}
      style={[styles.banner, { backgroundColor: usePalette()[fill] }]}
    >
      <Inline grow={!wraps} style={wraps && styles.fitted}>
        <Icon glyph={glyph} size={18} colour={ink} />
        <Caption bold colour={ink} numberOfLines={lines} style={styles.message}>
          {message}
        </Caption>
      </Inline>
      {action && (
        <Touchable onPress={action.onPress} style={styles.atEnd}>
          <Text variant="control" colour={ink} style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: gap.md,
    borderRadius: corner.control,
  },
  message: { marginVertical: gap.sm },
  fitted: { flexShrink: 1 },
  atEnd: { marginLeft: 'auto' },
  action: { textAlign: 'right', textDecorationLine: 'underline' },
});
