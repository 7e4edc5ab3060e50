import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { corner, gap, themed } from '../theme/index.ts';
import { Icon, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

export interface ChipProps extends TouchableProps {
  label: string;
  glyph?: Glyph | undefined;
  trailingGlyph?: Glyph;
  /** Given only for a chip that is a choice. */
  selected?: boolean;
}

export function Chip({
  label,
  glyph,
  trailingGlyph,
  selected,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onBrand' : 'text';
  return (
    <Touchable
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {glyph && <Icon glyph={glyph} size={16} colour={ink} />}
        <Text variant="control" colour={ink}>
          {label}
        </Text>
        {trailingGlyph && <Icon glyph={trailingGlyph} size={16} colour={ink} />}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways, out to the edges of a padded screen. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  target: { flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: gap.md,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brand },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gap.lg },
  barContent: { gap: gap.sm, paddingHorizontal: gap.lg },
}));
