import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, usePalette, type Colour } from '../theme/index.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  colour?: Colour;
  fill?: Colour | undefined;
}

export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  colour = 'text',
  fill,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing size={size} color={palette[colour]} fill={fill ? palette[fill] : 'none'} />
    </View>
  );
});

export function IconButton({
  label,
  glyph,
  size = 22,
  colour = 'text',
  fill,
  style,
  ...props
}: IconProps & TouchableProps & { label: string }): ReactElement {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon glyph={glyph} size={size} colour={colour} fill={fill} />
    </Touchable>
  );
}

/** Leads a row in Settings. */
export function IconTile({ glyph }: { glyph: Glyph }): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: usePalette().brandTint }]}>
      <Icon glyph={glyph} size={18} colour="brand" />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  tile: { padding: 7, borderRadius: corner.badge },
});
