import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import {
  Caption,
  Card,
  IconButton,
  Inline,
  Stack,
  Text,
  Touchable,
  useCramped,
} from '../../kit/index.ts';
import { widthInDigits } from '../../kit/text-width.ts';
import { corner, gap, themed } from '../../theme/index.ts';

/** About how many digits fit at full size on a small phone. */
const SHORT_WIDTH = 8;

export type PairEnd = 'from' | 'to';

interface PairCardProps {
  /** The names of the two ends; undefined until one is chosen. */
  from: string | undefined;
  to: string | undefined;
  onPick(end: PairEnd): void;
  onSwap(): void;
}

/** The origin and destination, with a button between them that swaps the two. */
export function PairCard({ onPick, onSwap, ...names }: PairCardProps): ReactElement {
  const { t, sentence } = useWords();
  const styles = useStyles();
  const stacked = useCramped();
  const long = [names.from, names.to].some((name) => widthInDigits(name ?? '') > SHORT_WIDTH);

  function renderEnd(end: PairEnd): ReactElement {
    const [label, name] = [t(`pairs.${end}`), names[end] ?? t('pairs.choose')];
    const side = end === 'to' && !stacked && styles.right;
    return (
      <Touchable
        aria-label={sentence(label, name)}
        onPress={() => onPick(end)}
        style={stacked ? styles.stackedEnd : styles.end}
      >
        <Caption style={side}>{label}</Caption>
        <Text
          variant={long || stacked ? 'heading' : 'time'}
          colour={names[end] === undefined ? 'brand' : 'text'}
          numberOfLines={stacked ? undefined : 3}
          style={side}
        >
          {name}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card>
      <Inline space="xs" style={styles.ends}>
        {stacked ? (
          <Stack grow>
            {renderEnd('from')}
            {renderEnd('to')}
          </Stack>
        ) : (
          renderEnd('from')
        )}
        <IconButton
          glyph={ArrowLeftRight}
          size={18}
          label={t('pairs.swap')}
          onPress={onSwap}
          style={styles.swap}
        />
        {!stacked && renderEnd('to')}
      </Inline>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  ends: { paddingHorizontal: gap.md },
  end: { flex: 1, alignSelf: 'stretch', justifyContent: 'flex-start', paddingVertical: gap.md },
  stackedEnd: { paddingVertical: gap.xs },
  right: { textAlign: 'right' },
  swap: { borderRadius: corner.round, borderWidth: 1, borderColor: palette.rule },
}));
