import type { ReactElement } from 'react';
import { Icon, Text, Touchable, type Glyph } from '../../kit/index.ts';
import { widthInDigits } from '../../kit/text-width.ts';
import { corner, inkOn, themed } from '../../theme/index.ts';

export interface Key {
  label: string;
  /** Drawn in place of the label. */
  glyph?: Glyph;
  fill?: string | undefined;
  onPress(): void;
  onLongPress?(): void;
}

function sizeFor(label: string): 'time' | 'control' | 'tag' {
  if (/^\d$/.test(label)) return 'time';
  return widthInDigits(label) > 4 ? 'tag' : 'control';
}

export function KeypadKey({ label, glyph, fill, ...press }: Key): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...press}
      style={[styles.key, !!fill && { backgroundColor: fill }]}
    >
      {glyph ? (
        <Icon glyph={glyph} size={22} />
      ) : (
        <Text
          variant={sizeFor(label)}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={!!fill && { color: inkOn(fill) }}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    borderRadius: corner.control,
    backgroundColor: palette.card,
  },
}));
