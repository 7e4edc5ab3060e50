import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { gap, usePalette } from '../theme/index.ts';
import { Icon, type Glyph } from './Icon.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { useShortWindow } from './TextWindow.tsx';

/** A quiet roadside stop, with `glyph` on its sign. */
function Roadside({ glyph, scale }: { glyph: Glyph; scale: number }): ReactElement {
  const { brand, brandTint, rule, sign, well } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={176 * scale} height={116 * scale} viewBox="0 0 176 116" strokeLinecap="round">
        <Path d="M6 108C26 58 62 56 92 108Z" fill={well} />
        <Path d="M70 108C102 64 146 68 170 108Z" fill={brandTint} />
        <Rect x={128} y={22} width={36} height={10} rx={5} fill={well} />
        <Path d="M38 22H50M28 34H48M38 46H50" stroke={rule} strokeWidth={4} />
        <Path d="M112 94H148M118 94V107M142 94V107M88 62V107" stroke={brand} strokeWidth={4} />
        <Circle cx={88} cy={34} r={28} fill={sign} stroke={brand} strokeWidth={4} />
        <Path d="M2 109H174" stroke={rule} strokeWidth={3} />
      </Svg>
      <View style={[styles.onSign, { left: 74 * scale, top: 20 * scale }]}>
        <Icon glyph={glyph} size={28 * scale} colour="onSign" />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  glyph: Glyph;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ glyph, message, children }: EmptyStateProps): ReactElement {
  const short = useShortWindow();
  return (
    <Stack space={short ? 'md' : 'lg'} style={[styles.empty, short && styles.tight]}>
      <Roadside glyph={glyph} scale={short ? 0.6 : 1} />
      <Text colour="muted" centred style={styles.message}>
        {message}
      </Text>
      {!!children && (
        <Stack space="sm" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: gap.xl },
  tight: { padding: gap.md },
  onSign: { position: 'absolute' },
  message: { width: '100%', maxWidth: 320 },
  actions: { maxWidth: '100%' },
});
