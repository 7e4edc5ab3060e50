import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, gap, usePalette, type Colour } from '../theme/index.ts';
import { Icon, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useLargeText } from './TextWindow.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

const LOOKS = {
  primary: { ink: 'onBrand', fill: 'brand' },
  secondary: { ink: 'brand', fill: 'brandTint' },
  quiet: { ink: 'brand', fill: undefined },
  destructive: { ink: 'arriving', fill: undefined },
} as const satisfies Record<string, { ink: Colour; fill: Colour | undefined }>;

interface ButtonProps extends TouchableProps {
  label: string;
  look?: keyof typeof LOOKS;
  glyph?: Glyph;
  busy?: boolean;
}

export function Button({
  label,
  look = 'primary',
  glyph,
  busy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { ink, fill } = LOOKS[look];
  const paddingHorizontal = useLargeText() ? gap.lg : gap.xl;
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      disabled={busy || !!disabled}
      style={[
        styles.button,
        fill && [styles.filled, { paddingHorizontal, backgroundColor: palette[fill] }],
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {!busy && glyph && <Icon glyph={glyph} size={18} colour={ink} />}
      <Text variant={fill ? 'heading' : 'control'} colour={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: gap.sm },
  filled: { minHeight: 50, paddingVertical: gap.sm, borderRadius: corner.control },
});
