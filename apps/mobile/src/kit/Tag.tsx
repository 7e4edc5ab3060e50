import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, themed, tones, typeScale, usePalette, type Tone } from '../theme/index.ts';
import { Icon, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useTextScale } from './TextWindow.tsx';

interface TagProps {
  label: string;
  tone?: Tone;
  glyph?: Glyph;
}

export function Tag({ label, tone = 'plain', glyph }: TagProps): ReactElement {
  const { ink, fill } = tones[tone];
  const size = typeScale.tag.fontSize * useTextScale();
  return (
    <View style={[useStyles().tag, { backgroundColor: usePalette()[fill] }]}>
      {glyph && <Icon glyph={glyph} size={size} colour={ink} />}
      <Text variant="tag" colour={ink}>
        {label}
      </Text>
    </View>
  );
}

/** A number plate. */
export function Plate({ plate }: { plate: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <Text variant="tag" numberOfLines={1}>
        {plate}
      </Text>
    </View>
  );
}

const useStyles = themed((palette) => ({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: corner.badge,
  },
  plate: {
    paddingHorizontal: 5,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: palette.text,
    backgroundColor: palette.card,
  },
}));
