import { variantsOf, type Direction, type Pattern, type Variant } from '@lailo/transit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Split from 'lucide-react-native/icons/split';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import {
  Caption,
  Icon,
  Leader,
  Text,
  Touchable,
  useLargeText,
  useNarrowerThan,
} from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { DirectionPicker } from './DirectionPicker.tsx';
import { wordVariant } from './variant-wording.ts';
import { VariantSheet } from './VariantSheet.tsx';

const ROOM_FOR_COUNT = 360;

interface WayPickerProps {
  patterns: Pattern[];
  variant: Variant;
  onChoose(direction: Direction, patternId?: string): void;
}

/** Chooses the direction by its destination and, where there are several, the variant. */
export function WayPicker({ patterns, variant, onChoose }: WayPickerProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const [choosing, setChoosing] = useState(false);
  const { direction } = variant.pattern;
  const variants = useMemo(() => variantsOf(patterns, direction), [direction, patterns]);
  const { title } = wordVariant(words, variant, variants);
  const count = t('route.variantCount', { total: variants.length });
  const narrow = useNarrowerThan(ROOM_FOR_COUNT);
  // The variant's name would take three lines from the stops, so the sheet gives it.
  const largeText = useLargeText();

  return (
    <>
      <DirectionPicker patterns={patterns} shown={variant.pattern} onChoose={onChoose} />
      {variants.length > 1 && (
        <Touchable
          aria-label={words.sentence(title, count)}
          onPress={() => setChoosing(true)}
          style={styles.variant}
        >
          <Icon glyph={Split} size={16} colour="brand" />
          <Text variant="caption" bold>
            {largeText ? count : title}
          </Text>
          <Leader />
          {!largeText && (
            <Caption bold colour="brand" style={styles.count}>
              {narrow ? variants.length : count}
            </Caption>
          )}
          <Icon glyph={ChevronDown} size={16} colour="brand" />
        </Touchable>
      )}
      {choosing && (
        <VariantSheet
          variants={variants}
          chosen={variant}
          onClose={() => setChoosing(false)}
          onChoose={({ pattern }) => {
            setChoosing(false);
            onChoose(direction, pattern.id);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  variant: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    marginVertical: -gap.sm,
    paddingHorizontal: gap.xs,
    paddingVertical: gap.sm,
  },
  count: { flexShrink: 0 },
});
