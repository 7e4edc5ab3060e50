import { uniqueBy, type Direction, type Pattern } from '@lailo/transit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Milestone from 'lucide-react-native/icons/milestone';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import {
  Icon,
  IconButton,
  Inline,
  SegmentBar,
  Text,
  useLargeText,
  useNarrowerThan,
  widthInDigits,
} from '../../kit/index.ts';
import { corner, gap, themed, TOUCH_SIZE } from '../../theme/index.ts';

/** How wide a window must be for half of it to hold a label in two lines. */
const windowToFit = (label: string): number => 76 + 10 * widthInDigits(label);

interface DirectionPickerProps {
  patterns: Pattern[];
  shown: Pattern;
  onChoose(direction: Direction): void;
}

/** Both destinations side by side or, where they don't fit, one with a button that turns round. */
export function DirectionPicker({ patterns, shown, onChoose }: DirectionPickerProps): ReactElement {
  const styles = useStyles();
  const { t, say } = useWords();
  const towards = ({ headsign }: Pattern): string => t('common.towards', { place: say(headsign) });
  const ways = uniqueBy([shown, ...patterns], (pattern) => pattern.direction);
  const cramped = useNarrowerThan(Math.max(...ways.map(towards).map(windowToFit)));
  const largeText = useLargeText();
  const back = ways[1];

  if (back && !cramped) {
    return (
      <SegmentBar
        options={ways
          .map((way) => ({ value: way.direction, label: towards(way) }))
          .sort((a, b) => a.value - b.value)}
        value={shown.direction}
        onChange={(way) => way !== shown.direction && onChoose(way)}
      />
    );
  }
  return (
    <Inline style={styles.board}>
      {!largeText && <Icon glyph={Milestone} size={18} colour="muted" />}
      <Text variant="control" style={styles.destination}>
        {towards(shown)}
      </Text>
      {back && (
        <IconButton
          glyph={ArrowLeftRight}
          size={20}
          colour="brand"
          label={t('route.reverse', { place: say(back.headsign) })}
          onPress={() => onChoose(back.direction)}
        />
      )}
    </Inline>
  );
}

const useStyles = themed((palette) => ({
  board: {
    minHeight: TOUCH_SIZE,
    paddingLeft: gap.md,
    paddingRight: gap.xs,
    borderRadius: corner.control,
    backgroundColor: palette.well,
  },
  destination: { flex: 1, marginVertical: gap.sm },
}));
